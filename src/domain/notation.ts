const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** −2 gives "10⁻²". */
export const formatPowerOfTen = (exponent: number): string => {
  const digits = String(Math.abs(exponent)).replace(/\d/g, digit =>
    SUPERSCRIPT_DIGITS.charAt(Number(digit)),
  );
  return `10${exponent < 0 ? '⁻' : ''}${digits}`;
};

/** `formatPowerOfTen` for a screen reader. */
export const describePowerOfTen = (exponent: number): string =>
  `10 to the power ${exponent < 0 ? 'minus ' : ''}${Math.abs(exponent)}`;

/** −2 gives "0.01". `exponent` must not be positive. */
export const formatDilutionFactor = (exponent: number): string =>
  exponent === 0 ? '1' : `0.${'0'.repeat(-exponent - 1)}1`;

/** A plate's dilution exponent and its zero-based index in that dilution. */
export type PlatePosition = { exponent: number; plateIndex: number };

/** "10⁻² · Plate 1" */
export const formatPlateName = (position: PlatePosition): string =>
  `${formatPowerOfTen(position.exponent)} · Plate ${position.plateIndex + 1}`;

/** `formatPlateName` for a screen reader. */
export const describePlateName = (position: PlatePosition): string =>
  `${describePowerOfTen(position.exponent)}, plate ${position.plateIndex + 1}`;
