import type { Candidate } from '@/domain/detection/candidates';
import {
  DEFAULT_CANDIDATE_FILTER,
  filterCandidates,
} from '@/domain/detection/filterCandidates';
import { getMedian } from '@/domain/detection/median';
import { detectDish } from '@/services/detection/detectDish';
import { findColonies } from '@/services/detection/findColonies';

import {
  type GeneratedPlate,
  generatePlate,
} from '../../../dev/demo/generatePlate';
import { createNodeInferenceEngine } from '../../../dev/inference/nodeInferenceEngine';
import { countCorrections } from '../../../scripts/detection/scoring';
import { decodePlate } from './decodePlate';

const SQUARE_SIZE = { width: 1200, height: 1200 };

const inferenceEngine = createNodeInferenceEngine();

const suggestColonies = async (plate: GeneratedPlate): Promise<Candidate[]> => {
  const image = decodePlate(plate);
  const dish = detectDish(image);
  const result = dish && (await findColonies({ image, dish, inferenceEngine }));
  if (result?.status !== 'candidates') {
    throw new Error(`Expected candidates; received ${JSON.stringify(result)}`);
  }
  return filterCandidates(result.candidates, DEFAULT_CANDIDATE_FILTER);
};

describe('the bundled model with default settings', () => {
  it.each([
    ['a sparse plate', { colonyCount: 14, size: SQUARE_SIZE }],
    ['a typical plate', { colonyCount: 168, size: SQUARE_SIZE }],
    ['a plate at the upper limit', { colonyCount: 300, size: SQUARE_SIZE }],
    [
      'an off-centre plate',
      {
        colonyCount: 168,
        size: { width: 1200, height: 1600 },
        dish: { x: 0.42, y: 0.63, radius: 0.33 },
      },
    ],
  ])(
    'needs at most 2 corrections per 100 colonies on %s',
    async (_description, options) => {
      const plate = generatePlate(options);
      const labels = plate.colonies.map(colony => ({ ...colony, radius: 0 }));

      const suggestions = await suggestColonies(plate);

      expect(
        countCorrections(suggestions, labels, options.size),
      ).toBeLessThanOrEqual(0.02 * options.colonyCount);
    },
  );

  it('suggests nothing on an empty plate', async () => {
    expect(await suggestColonies(generatePlate({ colonyCount: 0 }))).toEqual(
      [],
    );
  });

  it('measures colonies of 1.3 to 2.2 mm within that range', async () => {
    const suggestions = await suggestColonies(
      generatePlate({ colonyCount: 60 }),
    );

    const diameterMm = getMedian(
      suggestions.map(suggestion => suggestion.diameterMm),
    );

    expect(diameterMm).toBeGreaterThan(1.3);
    expect(diameterMm).toBeLessThan(2.2);
  });
});
