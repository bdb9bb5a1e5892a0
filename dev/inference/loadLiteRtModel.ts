import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
} from '@litertjs/core';

import { INPUT_SIDE_PX } from '@/domain/detection/modelLayout';
import { BYTES_PER_PIXEL } from '@/domain/detection/rgbaImage';
import type { ModelRunner } from '@/services/detection/inferenceEngine';

const INPUT_SHAPE = [1, INPUT_SIDE_PX, INPUT_SIDE_PX, BYTES_PER_PIXEL];
/** LiteRT writes its start-up log to the error stream. */
const START_UP_LOG_PATTERN = /^(INFO: |WARNING: \[npu_registry)/;
const WEBGPU_WARNING = 'Failed to create default WebGPU device:';

export type LiteRtSources = {
  /** The URL or path of LiteRT's Emscripten script, and of its WebAssembly. */
  scriptLocation: string;
  wasmLocation: string;
  /** The URL or content of the `.tflite` file. */
  model: string | Uint8Array;
};

const loadRuntime = async ({
  scriptLocation,
  wasmLocation,
}: LiteRtSources): Promise<void> => {
  // Emscripten takes its options from the global `Module`.
  Object.assign(globalThis, {
    Module: {
      locateFile: () => wasmLocation,
      printErr: (line: string) => {
        if (!START_UP_LOG_PATTERN.test(line)) {
          console.error(line);
        }
      },
    },
  });
  // LiteRT always requests a WebGPU device, and warns when there is none.
  const printWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (values[0] !== WEBGPU_WARNING) {
      printWarning(...values);
    }
  };
  try {
    await loadLiteRt(scriptLocation);
  } finally {
    console.warn = printWarning;
  }
};

/** Loads the model into LiteRT's WebAssembly build, which runs on one thread. */
export const loadLiteRtModel = async (
  sources: LiteRtSources,
): Promise<ModelRunner> => {
  await (getGlobalLiteRtPromise() ?? loadRuntime(sources));
  const compiledModel = await loadAndCompile(sources.model, {
    accelerator: 'wasm',
  });

  return async input => {
    const inputTensor = new Tensor(new Uint8Array(input), INPUT_SHAPE);
    let outputTensor: Tensor | undefined;
    try {
      [outputTensor] = await compiledModel.run([inputTensor]);
      if (!outputTensor) {
        throw new Error('The model returned 0 output tensors; expected 1');
      }
      return new Float32Array(await outputTensor.data());
    } finally {
      inputTensor.delete();
      outputTensor?.delete();
    }
  };
};
