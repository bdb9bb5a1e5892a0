/** A position on a photo, as fractions (0 to 1) of its width and height. */
export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** The dish on a photo. `radius` is a fraction of the photo's width. */
export type DishOutline = Point & { radius: number };
