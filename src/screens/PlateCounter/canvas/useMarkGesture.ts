import { useState } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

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

  const handleTap = (point: ViewPoint, timeMs: number): void => {
    if (acceptTap(point, timeMs)) {
      onPress(point, false);
    }
  };

  // The time is read on the UI thread, where a slow render cannot delay it.
  const tap = useTapGesture({
    testID: 'mark-tap',
    enabled: isEnabled,
    maxDistance: TOUCH_SLOP_DP,
    onTouchesDown: event => scheduleOnRN(trackTouch, event.numberOfTouches),
    onActivate: ({ x, y }) => scheduleOnRN(handleTap, { x, y }, Date.now()),
  });

  return useCompetingGestures(longPress, tap);
};
