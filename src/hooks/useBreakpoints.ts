import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH_DP = 370;
const STACKED_WIDTH_DP = 300;
const SHORT_HEIGHT_DP = 700;

/** Each compares the window with the text size, so large text counts too. */
type Breakpoints = {
  isNarrow: boolean;
  /** Too narrow for two labelled items side by side. */
  isStacked: boolean;
  isShort: boolean;
  fontScale: number;
};

export const useBreakpoints = (): Breakpoints => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_WIDTH_DP,
    isStacked: width / fontScale < STACKED_WIDTH_DP,
    isShort: height / fontScale < SHORT_HEIGHT_DP,
    fontScale,
  };
};
