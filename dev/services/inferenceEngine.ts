import scriptUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import wasmUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';

import modelUrl from '@/assets/models/colony-detector.tflite?url';
import {
  createInferenceEngine,
  type InferenceEngine,
} from '@/services/detection/inferenceEngine';

import { loadLiteRtModel } from '../inference/loadLiteRtModel';

/** Downloads the runtime and the model from the preview server on first use. */
export const createBrowserInferenceEngine = (): InferenceEngine =>
  createInferenceEngine(() =>
    loadLiteRtModel({
      scriptLocation: scriptUrl,
      wasmLocation: wasmUrl,
      model: modelUrl,
    }),
  );
