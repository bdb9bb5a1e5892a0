import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import {
  createInferenceEngine,
  type InferenceEngine,
} from '@/services/detection/inferenceEngine';

import { loadLiteRtModel } from './loadLiteRtModel';

const MODEL_PATH = path.join(
  __dirname,
  '../../src/assets/models/colony-detector.tflite',
);
/** The build without relaxed SIMD, which Node 20 lacks. */
const RUNTIME_MODULE = '@litertjs/core/wasm/litert_wasm_compat_internal';

/** The script is CommonJS inside an ES module package, so `require` rejects it. */
const importEmscriptenScript = (scriptPath: string): void => {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
    ['require', '__dirname'],
  );
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript.call(
      null,
      createRequire(scriptPath),
      path.dirname(scriptPath),
    ) as unknown,
  });
};

/** Runs the bundled model in Node, for scripts and tests. */
export const createNodeInferenceEngine = (): InferenceEngine =>
  createInferenceEngine(() => {
    // LiteRT supports pages and workers; Node gets the globals of a worker.
    Object.assign(globalThis, {
      self: globalThis,
      importScripts: importEmscriptenScript,
    });
    return loadLiteRtModel({
      scriptLocation: require.resolve(`${RUNTIME_MODULE}.js`),
      wasmLocation: require.resolve(`${RUNTIME_MODULE}.wasm`),
      model: new Uint8Array(readFileSync(MODEL_PATH)),
    });
  });
