/** Runs the app's detection, with default settings, on a directory of photos. */
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { createNodeInferenceEngine } from '../../dev/inference/nodeInferenceEngine';
import type { DetectionsByPhoto } from './scoring';

const USAGE =
  'Usage: npm run detect:colonies -- <photo_directory> <output.json>';
const PHOTO_NAME_PATTERN = /\.(jpe?g|png|webp)$/i;

const detectDirectory = async (
  photoDirectory: string,
  outputPath: string,
): Promise<void> => {
  const fileNames = (await readdir(photoDirectory))
    .filter(name => PHOTO_NAME_PATTERN.test(name))
    .sort();

  // Skia reads the CanvasKit global when it is imported.
  await LoadSkiaWeb();
  const { detectPhoto } = await import('./detectPhoto');
  const inferenceEngine = createNodeInferenceEngine();

  const detections: DetectionsByPhoto = {};
  for (const fileName of fileNames) {
    const startTimeMs = performance.now();
    const { colonies, declineReason } = await detectPhoto(
      path.join(photoDirectory, fileName),
      inferenceEngine,
    );
    const elapsedMs = Math.round(performance.now() - startTimeMs);
    detections[path.parse(fileName).name] = { elapsedMs, colonies };
    const outcome = declineReason
      ? `declined (${declineReason})`
      : `${colonies.length} colonies`;
    console.log(`${fileName}: ${outcome}, ${elapsedMs} ms`);
  }
  await writeFile(outputPath, `${JSON.stringify(detections)}\n`);
};

const [photoDirectory, outputPath] = process.argv.slice(2);
if (photoDirectory && outputPath) {
  detectDirectory(photoDirectory, outputPath).catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
