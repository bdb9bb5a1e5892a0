import { Image } from 'react-native';
import { CachesDirectoryPath, copyFileRes } from '@dr.pogodin/react-native-fs';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import modelAssetId from '@/assets/models/colony-detector.tflite';
import {
  createInferenceEngine,
  type InferenceEngine,
  type ModelRunner,
} from '@/services/detection/inferenceEngine';

import { convertPathToUri } from './fileSystem';

/**
 * An Android release build resolves an asset to the name of a raw resource,
 * which react-native-fast-tflite cannot open, so the resource is copied out.
 */
const resolveModelUrl = async (): Promise<string> => {
  const { uri } = Image.resolveAssetSource(modelAssetId);
  if (uri.includes('://')) {
    return uri;
  }
  const fileName = `${uri}.tflite`;
  const copyPath = `${CachesDirectoryPath}/${fileName}`;
  await copyFileRes(fileName, copyPath);
  return convertPathToUri(copyPath);
};

const loadModel = async (): Promise<ModelRunner> => {
  const model = await loadTensorflowModel({ url: await resolveModelUrl() }, []);

  return async input => {
    // `run` reads a whole buffer, and `input` may be a view of a larger one.
    const [output] = await model.run([new Uint8Array(input).buffer]);
    if (!output) {
      throw new Error('The model returned 0 output buffers; expected 1');
    }
    // The next run overwrites `output`.
    return new Float32Array(output.slice(0));
  };
};

export const createDeviceInferenceEngine = (): InferenceEngine =>
  createInferenceEngine(loadModel);
