import { readFile } from 'node:fs/promises';

import { Skia } from '@shopify/react-native-skia';

import {
  DEFAULT_CANDIDATE_FILTER,
  filterCandidates,
} from '@/domain/detection/filterCandidates';
import type { DeclineReason } from '@/domain/detection/readability';
import {
  getCenteredDish,
  normalizePoint,
  type Point,
} from '@/domain/plate/geometry';
import { detectDish } from '@/services/detection/detectDish';
import { findColonies } from '@/services/detection/findColonies';
import type { InferenceEngine } from '@/services/detection/inferenceEngine';

export type PhotoDetection = {
  colonies: Point[];
  declineReason?: DeclineReason | 'undecodable';
};

/** Does what adding the photo and tapping "Find colonies" does in the app. */
export const detectPhoto = async (
  photoPath: string,
  inferenceEngine: InferenceEngine,
): Promise<PhotoDetection> => {
  const data = Skia.Data.fromBytes(await readFile(photoPath));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    return { colonies: [], declineReason: 'undecodable' };
  }
  try {
    const dish =
      detectDish(image) ??
      getCenteredDish({ width: image.width(), height: image.height() });
    const result = await findColonies({ image, dish, inferenceEngine });
    if (result.status === 'declined') {
      return { colonies: [], declineReason: result.reason };
    }
    const suggestions = filterCandidates(
      result.candidates,
      DEFAULT_CANDIDATE_FILTER,
    );
    return { colonies: suggestions.map(normalizePoint) };
  } finally {
    image.dispose();
  }
};
