import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import {
  type CanvasLayout,
  panViewport,
  type Viewport,
  zoomViewport,
} from './viewport';

/** A touch that moves this far is a pan, not a tap. */
export const TOUCH_SLOP_DP = 10;

/** Pinch and pan, entirely on the UI thread. */
export const useViewportGesture = (
  viewport: SharedValue<Viewport>,
  layout: CanvasLayout,
  isEnabled: boolean,
): ComposedGesture => {
  const pan = usePanGesture({
    enabled: isEnabled,
    minDistance: TOUCH_SLOP_DP,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      viewport.set(
        panViewport(viewport.get(), { x: changeX, y: changeY }, layout),
      );
    },
  });

  const pinch = usePinchGesture({
    enabled: isEnabled,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      viewport.set(
        zoomViewport(
          viewport.get(),
          scaleChange,
          { x: focalX, y: focalY },
          layout,
        ),
      );
    },
  });

  return useSimultaneousGestures(pan, pinch);
};
