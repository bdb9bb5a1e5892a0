import { getFirstExponent } from '@/domain/counting/concentration';
import { listUsableCounts } from '@/domain/counting/dilutionRange';
import { formatUnrounded, type Ratio } from '@/domain/counting/ratio';
import type { NumericSelection } from '@/domain/counting/selectDilutions';
import type {
  CalculationStep,
  Fraction,
  NumericBranch,
} from '@/domain/counting/types';
import { formatDilutionFactor } from '@/domain/notation';
import { sumValues } from '@/utils/math';

/** One side of the fraction at each stage of the calculation. */
type Expression = { symbols: string; expanded: string; reduced: string };

const TITLES: Record<NumericBranch, string> = {
  weighted: 'Take the weighted mean',
  'single-conf': 'Use that dilution alone',
  estimated: 'Estimate from the low counts',
  'less-than': 'Find the detection limit',
};

const buildNumerator = ({ branch, kept }: NumericSelection): Expression => {
  if (branch === 'less-than') {
    return { symbols: '1', expanded: '1', reduced: '1' };
  }
  const counts = kept.flatMap(listUsableCounts);
  return {
    symbols: 'ΣC',
    expanded: counts.join(' + '),
    reduced: String(sumValues(counts)),
  };
};

const buildDenominator = (
  { branch, kept }: NumericSelection,
  volumeMl: number,
): Expression => {
  const factor = formatDilutionFactor(getFirstExponent(kept));
  const plateCounts = kept.map(dilution => listUsableCounts(dilution).length);
  const [n1 = 0, n2 = 0] = plateCounts;

  if (branch === 'less-than') {
    const reduced = `${volumeMl} × ${factor}`;
    return { symbols: 'V × d', expanded: reduced, reduced };
  }
  if (kept.length === 1) {
    const reduced = `${volumeMl} × ${n1} × ${factor}`;
    return { symbols: 'V × n × d', expanded: reduced, reduced };
  }
  if (branch === 'weighted') {
    return {
      symbols: 'V × (n₁ + 0.1 n₂) × d₁',
      expanded: `${volumeMl} × (${n1} + 0.1 × ${n2}) × ${factor}`,
      reduced: `${volumeMl} × ${(n1 + n2 / 10).toFixed(1)} × ${factor}`,
    };
  }
  const terms = kept.map(
    ({ exponent }, index) =>
      `${plateCounts[index]} × ${formatDilutionFactor(exponent)}`,
  );
  const reduced = `${volumeMl} × (${terms.join(' + ')})`;
  return { symbols: 'V × Σ(n × d)', expanded: reduced, reduced };
};

/** ΣC, V, and n and d for each kept dilution: n1, d1, n2, d2, …. */
const collectValues = (
  { kept }: NumericSelection,
  volumeMl: number,
): Record<string, number> => {
  const values: Record<string, number> = {
    sumC: sumValues(kept.flatMap(listUsableCounts)),
    V: volumeMl,
  };
  kept.forEach((dilution, index) => {
    values[`n${index + 1}`] = listUsableCounts(dilution).length;
    values[`d${index + 1}`] = Number(formatDilutionFactor(dilution.exponent));
  });
  return values;
};

export const createCalculationStep = (
  selection: NumericSelection,
  volumeMl: number,
  concentration: Ratio,
): CalculationStep => {
  const numerator = buildNumerator(selection);
  const denominator = buildDenominator(selection, volumeMl);
  const isAlreadyReduced =
    numerator.expanded === numerator.reduced &&
    denominator.expanded === denominator.reduced;
  const stages: (keyof Expression)[] = isAlreadyReduced
    ? ['symbols', 'reduced']
    : ['symbols', 'expanded', 'reduced'];

  return {
    kind: 'calculation',
    title: TITLES[selection.branch],
    prefix: selection.branch === 'less-than' ? 'N <' : 'N =',
    fractions: stages.map((stage): Fraction => ({
      numerator: numerator[stage],
      denominator: denominator[stage],
    })),
    formula: `${numerator.reduced} / (${denominator.reduced})`,
    values: collectValues(selection, volumeMl),
    outcome: formatUnrounded(concentration),
  };
};
