import { INPUT_BYTE_LENGTH } from '@/domain/detection/modelLayout';
import { createKeyedQueue } from '@/utils/keyedQueue';

/** Maps an input to an output; `modelLayout.ts` describes both. */
export type ModelRunner = (input: Uint8Array) => Promise<Float32Array>;

/** Runs the bundled colony detector. */
export type InferenceEngine = {
  /** Rejects when the model does not load or run. The caller owns the output. */
  runModel: ModelRunner;
};

/**
 * Wraps a runtime: calls `loadModel` on first use, and again only if it failed,
 * and runs one input at a time, because an interpreter has one set of buffers.
 */
export const createInferenceEngine = (
  loadModel: () => Promise<ModelRunner>,
): InferenceEngine => {
  const enqueueTask = createKeyedQueue();
  let runLoadedModel: ModelRunner | undefined;

  return {
    runModel: input =>
      enqueueTask('model', async () => {
        // TensorFlow Lite ignores an input of another size and reuses the last.
        if (input.byteLength !== INPUT_BYTE_LENGTH) {
          throw new RangeError(
            `input.byteLength is ${input.byteLength}; expected ${INPUT_BYTE_LENGTH}`,
          );
        }
        runLoadedModel ??= await loadModel();
        return runLoadedModel(input);
      }),
  };
};
