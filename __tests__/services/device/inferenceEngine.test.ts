import { Image } from 'react-native';
import { copyFileRes } from '@dr.pogodin/react-native-fs';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { INPUT_BYTE_LENGTH } from '@/domain/detection/modelLayout';
import { createDeviceInferenceEngine } from '@/services/device/inferenceEngine';

const INPUT = new Uint8Array(INPUT_BYTE_LENGTH);

const mockRun = jest.fn<Promise<ArrayBuffer[]>, [ArrayBuffer[]]>();

jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(async () => ({ run: mockRun })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFileRes: jest.fn(),
}));

const setAssetUri = (uri: string): void => {
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri, width: 0, height: 0, scale: 1 });
};

beforeEach(() => {
  jest.clearAllMocks();
  setAssetUri('file:///Tenfold.app/model.tflite');
  mockRun.mockResolvedValue([new ArrayBuffer(4)]);
});

describe('createDeviceInferenceEngine', () => {
  it.each([
    ['the iOS bundle', 'file:///Tenfold.app/model.tflite'],
    ['Metro', 'http://localhost:8081/assets/model.tflite'],
  ])('loads the model from %s without a delegate', async (_source, url) => {
    setAssetUri(url);

    await createDeviceInferenceEngine().runModel(INPUT);

    expect(loadTensorflowModel).toHaveBeenCalledWith({ url }, []);
  });

  it('loads a copy of the raw resource in an Android release build', async () => {
    setAssetUri('src_model');

    await createDeviceInferenceEngine().runModel(INPUT);

    expect(copyFileRes).toHaveBeenCalledWith(
      'src_model.tflite',
      '/cache/src_model.tflite',
    );
    expect(loadTensorflowModel).toHaveBeenCalledWith(
      { url: 'file:///cache/src_model.tflite' },
      [],
    );
  });

  it('passes only the bytes of an input that views a larger buffer', async () => {
    const input = new Uint8Array(INPUT_BYTE_LENGTH + 8).subarray(8);

    await createDeviceInferenceEngine().runModel(input);

    expect(mockRun.mock.lastCall?.[0][0]?.byteLength).toBe(INPUT_BYTE_LENGTH);
  });

  it('returns an output that the interpreter cannot overwrite', async () => {
    const interpreterOutput = Float32Array.of(7);
    mockRun.mockResolvedValue([interpreterOutput.buffer]);

    const output = await createDeviceInferenceEngine().runModel(INPUT);
    interpreterOutput.fill(0);

    expect([...output]).toEqual([7]);
  });

  it('rejects when the model returns no output', async () => {
    mockRun.mockResolvedValue([]);

    await expect(createDeviceInferenceEngine().runModel(INPUT)).rejects.toThrow(
      '0 output buffers',
    );
  });
});
