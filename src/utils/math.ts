export const sumValues = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const clampValue = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.min(max, Math.max(min, value));
};
