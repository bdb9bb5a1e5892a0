/** "1 plate", "2 plates". Pass `plural` for an irregular noun. */
export const formatQuantity = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinWithDots = (...parts: (string | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Trims `text` and replaces each run of whitespace with one space. */
export const collapseWhitespace = (text: string): string =>
  text.trim().replace(/\s+/g, ' ');

/** Letters with a stroke or ligature, which Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

/** Removes case, accents and extra whitespace, for comparing text. */
export const foldText = (text: string): string =>
  collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter);
