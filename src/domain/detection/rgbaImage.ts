export const BYTES_PER_PIXEL = 4;

/** `data` holds the red, green, blue and alpha byte of each pixel, by row. */
export type RgbaImage = { width: number; height: number; data: Uint8Array };
