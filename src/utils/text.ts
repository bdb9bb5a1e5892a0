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
