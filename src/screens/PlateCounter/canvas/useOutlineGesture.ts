import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import type { DishOutline, Size } from '@/domain/plate/geometry';

export type DishAdjuster = (
  adjust: (dish: DishOutline) => Partial<DishOutline>,
) => void;

/** A drag moves the outline and a pinch resizes it, on a photo of `size` dp. */
export const useOutlineGesture = (
  size: Size,
  onAdjust: DishAdjuster,
  isEnabled: boolean,
): ComposedGesture => {
  const pan = usePanGesture({
    enabled: isEnabled,
    runOnJS: true,
    minDistance: 0,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      onAdjust(({ x, y }) => ({
        x: x + changeX / size.width,
        y: y + changeY / size.height,
      })),
  });

  const pinch = usePinchGesture({
    enabled: isEnabled,
    runOnJS: true,
    onUpdate: ({ scaleChange }) =>
      onAdjust(({ radius }) => ({ radius: radius * scaleChange })),
  });

  return useSimultaneousGestures(pan, pinch);
};
