import { useState } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { createTapFilter } from './tapFilter';
import { TOUCH_SLOP_DP } from './useViewportGesture';
import type { ViewPoint } from './viewport';

/** Shorter than a tap's maximum of 500 ms, so that no press is ignored. */
const LONG_PRESS_MS = 400;

export const useMarkGesture = (
  onPress: (point: ViewPoint, isLongPress: boolean) => void,
  isEnabled: boolean,
): ComposedGesture => {
  const [{ trackTouch, acceptTap }] = useState(createTapFilter);

  const longPress = useLongPressGesture({
    testID: 'mark-long-press',
    enabled: isEnabled,
    runOnJS: true,
    minDuration: LONG_PRESS_MS,
    maxDistance: TOUCH_SLOP_DP,
    onActivate: event => onPress(event, true),
  });

  const tap = useTapGesture({
    testID: 'mark-tap',
    enabled: isEnabled,
    runOnJS: true,
    maxDistance: TOUCH_SLOP_DP,
    onTouchesDown: event => trackTouch(event.numberOfTouches),
    onActivate: event => {
      if (acceptTap(event)) {
        onPress(event, false);
      }
    },
  });

  return useCompetingGestures(longPress, tap);
};
