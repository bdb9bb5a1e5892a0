import type { SkImage } from '@shopify/react-native-skia';

import {
  DISH_SEARCH_BOUNDS_PX,
  findDish,
} from '@/domain/detection/dish/findDish';
import { type DishOutline, fitSize } from '@/domain/plate/geometry';

import { renderPixels } from './renderPixels';

/** Returns the outline of the dish in `image`, or null when it shows none. */
export const detectDish = (image: SkImage): DishOutline | null => {
  const { width, height } = fitSize(
    { width: image.width(), height: image.height() },
    DISH_SEARCH_BOUNDS_PX,
  );
  const size = {
    width: Math.max(1, Math.round(width)),
    height: Math.max(1, Math.round(height)),
  };
  return findDish(renderPixels(image, size, { x: 0, y: 0, ...size }));
};
