/** Scores the output of `detect:colonies` against a manifest of labels. */
import { readFileSync } from 'node:fs';

import { getMedian } from '@/domain/detection/median';
import { STANDARD_LIMITS } from '@/domain/limits';
import type { Size } from '@/domain/plate/geometry';
import { sumValues } from '@/utils/math';

import {
  countCorrections,
  type DetectionsByPhoto,
  type Label,
} from './scoring';

const USAGE =
  'Usage: npm run detect:score -- <manifest.json> <detections.json>';

type ManifestRecord = Size & { id: string; split: string; colonies: Label[] };

const readJson = (filePath: string): unknown =>
  JSON.parse(readFileSync(filePath, 'utf8'));

const scoreSplit = (
  records: ManifestRecord[],
  detections: DetectionsByPhoto,
): Record<string, string | number> => {
  const photos = records.map(record => {
    const { colonies = [], elapsedMs = NaN } = detections[record.id] ?? {};
    const labelCount = record.colonies.length;
    return {
      labelCount,
      elapsedMs,
      countError: Math.abs(colonies.length - labelCount) / labelCount,
      correctionCount: countCorrections(colonies, record.colonies, record),
    };
  });
  const correctionRate =
    sumValues(photos.map(photo => photo.correctionCount)) /
    sumValues(photos.map(photo => photo.labelCount));
  const countError = getMedian(photos.map(photo => photo.countError));
  return {
    photos: photos.length,
    'median count error': `${(100 * countError).toFixed(1)}%`,
    'corrections per 100': (100 * correctionRate).toFixed(1),
    'median ms': getMedian(photos.map(photo => photo.elapsedMs)),
  };
};

const printScores = (manifestPath: string, detectionsPath: string): void => {
  const detections = readJson(detectionsPath) as DetectionsByPhoto;
  const records = (readJson(manifestPath) as ManifestRecord[]).filter(
    ({ id, colonies }) =>
      id in detections &&
      colonies.length >= STANDARD_LIMITS.lower &&
      colonies.length <= STANDARD_LIMITS.upper,
  );
  const splits = [...new Set(records.map(record => record.split))];
  console.table(
    splits.map(split => ({
      split,
      ...scoreSplit(
        records.filter(record => record.split === split),
        detections,
      ),
    })),
  );
};

const [manifestPath, detectionsPath] = process.argv.slice(2);
if (manifestPath && detectionsPath) {
  printScores(manifestPath, detectionsPath);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
