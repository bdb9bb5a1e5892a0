import { type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Canvas,
  Circle,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  type SkFont,
  type SkImage,
} from '@shopify/react-native-skia';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  fitSize,
  isOnPhoto,
  type Point,
  scaleSize,
  type Size,
} from '@/domain/plate/geometry';
import { findMarkIndex } from '@/domain/plate/markSearch';
import type { PlateReading } from '@/domain/plate/plate';
import { MARK_RADIUS_DP } from '@/drawing/markLayout';
import { drawMarks, drawSuggestions } from '@/drawing/marks';
import { drawSectorOverlay } from '@/drawing/sectorOverlay';
import { overlayColors } from '@/theme/colors';

import { useMarkGesture } from './useMarkGesture';
import { type DishAdjuster, useOutlineGesture } from './useOutlineGesture';
import { type OverlayPainter, useOverlayPicture } from './useOverlayPicture';
import { useViewportGesture } from './useViewportGesture';
import {
  convertToPhotoPoint,
  convertToViewPoint,
  FITTED_VIEWPORT,
  getZoomLevel,
  type ViewPoint,
} from './viewport';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
/** The trace is information, and only fades, so reduced motion keeps it. */
const TRACE_TIMING = { duration: 600, reduceMotion: ReduceMotion.Never };

type PhotoCanvasProps = {
  image: SkImage;
  font: SkFont;
  /** The area that fits the photo and takes touches. The canvas extends below it. */
  viewSize: Size;
  reading: PlateReading;
  suggestions: Point[];
  areMarksHidden: boolean;
  /** What a touch does, besides zooming in `mark` and `view`. */
  mode: 'mark' | 'view' | 'outline';
  getReading: () => PlateReading;
  /** `markIndex` is −1 to add a mark. Returns whether the tap was applied. */
  onTap: (point: Point, markIndex: number) => boolean;
  onAdjustDish: DishAdjuster;
};

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  touchArea: { position: 'absolute', top: 0, left: 0 },
});

export const PhotoCanvas = ({
  image,
  font,
  viewSize,
  reading,
  suggestions,
  areMarksHidden,
  mode,
  getReading,
  onTap,
  onAdjustDish,
}: PhotoCanvasProps): ReactNode => {
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const traceCenter = useSharedValue({ x: 0, y: 0 });
  const traceOpacity = useSharedValue(0);
  const layout = useMemo(
    () => ({
      view: viewSize,
      photo: fitSize(
        { width: image.width(), height: image.height() },
        viewSize,
      ),
    }),
    [image, viewSize],
  );

  useEffect(() => {
    if (mode === 'outline') {
      viewport.set(FITTED_VIEWPORT);
    }
  }, [mode, viewport]);

  const transform = useDerivedValue(() => {
    const origin = convertToViewPoint({ x: 0, y: 0 }, viewport.get(), layout);
    return [
      { translateX: origin.x },
      { translateY: origin.y },
      { scale: viewport.get().zoom },
    ];
  });

  const drawOverlay = useCallback<OverlayPainter>(
    (canvas, zoomLevel) => {
      const size = scaleSize(layout.photo, zoomLevel);
      if (reading.sector > 1 || mode !== 'mark') {
        drawSectorOverlay(canvas, reading, size);
      }
      if (!areMarksHidden) {
        drawMarks(canvas, reading, size, font);
        drawSuggestions(canvas, suggestions, size);
      }
    },
    [areMarksHidden, font, layout, mode, reading, suggestions],
  );
  const overlay = useOverlayPicture(viewport, drawOverlay);

  const handlePress = (viewPoint: ViewPoint, isLongPress: boolean): void => {
    const current = viewport.get();
    const point = convertToPhotoPoint(viewPoint, current, layout);
    const drawnSize = scaleSize(layout.photo, getZoomLevel(current.zoom));
    const markIndex = isLongPress
      ? -1
      : findMarkIndex(getReading(), point, drawnSize, MARK_RADIUS_DP);
    const mark = getReading().marks[markIndex];
    if (mark && onTap(mark, markIndex)) {
      traceCenter.set(convertToViewPoint(mark, current, layout));
      traceOpacity.set(1);
      traceOpacity.set(withTiming(0, TRACE_TIMING));
    } else if (!mark && isOnPhoto(point)) {
      onTap(point, markIndex);
    }
  };

  const gesture = useCompetingGestures(
    useOutlineGesture(layout.photo, onAdjustDish, mode === 'outline'),
    useViewportGesture(viewport, layout, mode !== 'outline'),
    useMarkGesture(handlePress, mode === 'mark'),
  );

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Canvas style={styles.canvas}>
          <Group transform={transform}>
            <Image
              image={image}
              fit="fill"
              sampling={SAMPLING}
              rect={{ x: 0, y: 0, ...layout.photo }}
            />
            <Picture picture={overlay} />
          </Group>
          <Circle
            c={traceCenter}
            r={2 * MARK_RADIUS_DP}
            opacity={traceOpacity}
            color={overlayColors.removalTrace}
            style="stroke"
            strokeWidth={3}
          />
        </Canvas>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Plate photo"
          accessibilityHint="To count without tapping, use Type the count."
          collapsable={false}
          style={[styles.touchArea, viewSize]}
        />
      </GestureDetector>
    </>
  );
};
