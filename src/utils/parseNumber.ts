/** The digit zero of each script that a phone's number pad can type. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0e50, // Thai
  0x1040, // Myanmar
  0xff10, // Fullwidth
];

const DECIMAL_SEPARATORS = /[,٫，．]/g;

const normalizeDigits = (text: string): string =>
  text.trim().replace(/\D/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      start => code >= start && code <= start + 9,
    );
    return zero === undefined ? character : String(code - zero);
  });

/** Accepts digits only, because "1,200" and "14 25" are ambiguous. */
export const parseWholeNumber = (text: string): number | null => {
  const digits = normalizeDigits(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
};

/** Accepts a point or a comma as the decimal separator. */
export const parseDecimal = (text: string): number | null => {
  const decimal = normalizeDigits(text).replace(DECIMAL_SEPARATORS, '.');
  return /^(\d+\.?|\d*\.\d+)$/.test(decimal) ? Number(decimal) : null;
};
