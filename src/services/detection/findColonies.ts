import type { SkImage } from '@shopify/react-native-skia';

import {
  type Candidate,
  extractCandidates,
} from '@/domain/detection/candidates';
import { getPhotoBounds, INPUT_SIDE_PX } from '@/domain/detection/modelLayout';
import {
  type DeclineReason,
  findExposureProblem,
  isDishTooSmall,
} from '@/domain/detection/readability';
import type { DishOutline } from '@/domain/plate/geometry';
import { yieldToEventLoop } from '@/utils/async';

import type { InferenceEngine } from './inferenceEngine';
import { renderPixels } from './renderPixels';

const INPUT_SIZE_PX = { width: INPUT_SIDE_PX, height: INPUT_SIDE_PX };
const PROGRESS_BY_STEP = { cropping: 0.1, inference: 0.35, peakPicking: 0.9 };

export type FindColoniesRequest = {
  /** Not read after `signal` aborts. The caller disposes it. */
  image: SkImage;
  dish: DishOutline;
  inferenceEngine: InferenceEngine;
  signal?: AbortSignal;
  /** Receives a rising fraction between 0 and 1 before each step. */
  onProgress?: (fraction: number) => void;
};

export type FindColoniesResult =
  | { status: 'candidates'; candidates: Candidate[] }
  | { status: 'declined'; reason: DeclineReason };

/**
 * Finds every candidate inside `dish`; `filterCandidates` selects among them.
 * Rejects when the model fails, and before the next step once `signal` aborts.
 */
export const findColonies = async ({
  image,
  dish,
  inferenceEngine,
  signal,
  onProgress,
}: FindColoniesRequest): Promise<FindColoniesResult> => {
  const throwIfAborted = (): void => {
    if (signal?.aborted) {
      throw new Error('findColonies was aborted through its signal');
    }
  };
  const beginStep = async (
    step: keyof typeof PROGRESS_BY_STEP,
  ): Promise<void> => {
    throwIfAborted();
    onProgress?.(PROGRESS_BY_STEP[step]);
    await yieldToEventLoop();
    throwIfAborted();
  };

  await beginStep('cropping');
  const photoSize = { width: image.width(), height: image.height() };
  if (isDishTooSmall(photoSize, dish)) {
    return { status: 'declined', reason: 'dish-too-small' };
  }
  const photoBounds = getPhotoBounds(photoSize, dish);
  const input = renderPixels(image, INPUT_SIZE_PX, photoBounds);
  const exposureProblem = findExposureProblem(input);
  if (exposureProblem) {
    return { status: 'declined', reason: exposureProblem };
  }

  await beginStep('inference');
  const output = await inferenceEngine.runModel(input.data);

  await beginStep('peakPicking');
  return {
    status: 'candidates',
    candidates: extractCandidates(output, photoBounds),
  };
};
