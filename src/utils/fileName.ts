/** At four bytes a character, a name stays within the 255-byte limit. */
const MAX_PART_LENGTH = 48;

const sanitizePart = (part: string): string =>
  Array.from(part.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim())
    .slice(0, MAX_PART_LENGTH)
    .join('')
    .trim()
    .replaceAll(' ', '-');

/** Joins `parts` into a file name of letters, digits, hyphens and underscores. */
export const createFileName = (parts: string[], extension: string): string =>
  `${parts.map(sanitizePart).filter(Boolean).join('_')}.${extension}`;
