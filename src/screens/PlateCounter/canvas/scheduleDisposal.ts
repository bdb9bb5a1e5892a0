const DISPOSAL_DELAY_MS = 500;

/** The UI thread can draw `skiaObject` for a few frames after it is replaced. */
export const scheduleDisposal = (skiaObject: { dispose: () => void }): void => {
  setTimeout(() => skiaObject.dispose(), DISPOSAL_DELAY_MS);
};
