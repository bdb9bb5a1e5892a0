import { useCallback, useEffect, useRef, useState } from 'react';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { recordPicture } from '@/drawing/offscreen';

import { scheduleDisposal } from './scheduleDisposal';
import { getZoomLevel, type Viewport } from './viewport';

/** Draws in dp over a photo that is magnified by `zoomLevel`. */
export type OverlayPainter = (canvas: SkCanvas, zoomLevel: number) => void;

/**
 * Records `drawOverlay` at the photo's unzoomed size, whenever it or the zoom
 * level changes. A new recording does not render React.
 */
export const useOverlayPicture = (
  viewport: SharedValue<Viewport>,
  drawOverlay: OverlayPainter,
): SharedValue<SkPicture> => {
  const [emptyPicture] = useState(() => recordPicture(() => {}));
  const picture = useSharedValue(emptyPicture);
  const ownedPicture = useRef(emptyPicture);

  const recordOverlay = useCallback(() => {
    const zoomLevel = getZoomLevel(viewport.get().zoom);
    scheduleDisposal(ownedPicture.current);
    ownedPicture.current = recordPicture(canvas => {
      canvas.scale(1 / zoomLevel, 1 / zoomLevel);
      drawOverlay(canvas, zoomLevel);
    });
    picture.set(ownedPicture.current);
  }, [drawOverlay, picture, viewport]);

  useEffect(recordOverlay, [recordOverlay]);
  useEffect(() => () => scheduleDisposal(ownedPicture.current), []);

  useAnimatedReaction(
    () => getZoomLevel(viewport.get().zoom),
    (zoomLevel, previousLevel) => {
      if (previousLevel !== null && zoomLevel !== previousLevel) {
        scheduleOnRN(recordOverlay);
      }
    },
  );

  return picture;
};
