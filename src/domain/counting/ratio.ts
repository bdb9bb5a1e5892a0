import type { RoundedFigure } from './types';

/**
 * An exact positive number. Floating point rounds some ties the wrong way: it
 * evaluates 253 / (2.2 × 0.01) as 11499.999….
 */
export type Ratio = { numerator: bigint; denominator: bigint };

const UNROUNDED_SIGNIFICANT_FIGURES = 4;

/** `exponent` must not be negative. */
export const getPowerOfTen = (exponent: number): bigint =>
  BigInt(`1${'0'.repeat(exponent)}`);

/** Multiplies `ratio` by 10^`exponent`. */
export const scaleRatio = (ratio: Ratio, exponent: number): Ratio => ({
  numerator: ratio.numerator * getPowerOfTen(Math.max(exponent, 0)),
  denominator: ratio.denominator * getPowerOfTen(Math.max(-exponent, 0)),
});

export const evaluateRatio = ({ numerator, denominator }: Ratio): number =>
  Number(numerator) / Number(denominator);

const roundHalfUp = ({ numerator, denominator }: Ratio): bigint =>
  (2n * numerator + denominator) / (2n * denominator);

/** The exponent of the leading digit: 4 for 19182, −1 for 0.33. */
const getMagnitude = (ratio: Ratio): number => {
  const digitDifference =
    String(ratio.numerator).length - String(ratio.denominator).length;
  const { numerator, denominator } = scaleRatio(ratio, -digitDifference);
  return numerator >= denominator ? digitDifference : digitDifference - 1;
};

/** Rounds to two significant figures, half up. */
export const roundRatio = (ratio: Ratio): RoundedFigure => {
  const magnitude = getMagnitude(ratio);
  const twoDigits = Number(roundHalfUp(scaleRatio(ratio, 1 - magnitude)));
  return twoDigits === 100
    ? { mantissa: 1, exponent: magnitude + 1 }
    : { mantissa: twoDigits / 10, exponent: magnitude };
};

const formatDecimal = (digits: bigint, decimalCount: number): string => {
  const text = String(digits).padStart(decimalCount + 1, '0');
  const pointIndex = text.length - decimalCount;
  const decimals = text.slice(pointIndex).replace(/0+$/, '');
  return text.slice(0, pointIndex) + (decimals && `.${decimals}`);
};

/**
 * A whole number from 1,000 up, and four significant figures below that. Adds
 * decimals while the text would round to another result than `ratio` does:
 * 11499.6 is never shown as 11500.
 */
export const formatUnrounded = (ratio: Ratio): string => {
  const { mantissa } = roundRatio(ratio);
  const minDecimalCount = Math.max(
    0,
    UNROUNDED_SIGNIFICANT_FIGURES - 1 - getMagnitude(ratio),
  );
  for (let decimalCount = minDecimalCount; ; decimalCount++) {
    const numerator = roundHalfUp(scaleRatio(ratio, decimalCount));
    const denominator = getPowerOfTen(decimalCount);
    if (roundRatio({ numerator, denominator }).mantissa === mantissa) {
      return formatDecimal(numerator, decimalCount);
    }
  }
};
