import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Plus from 'lucide-react-native/icons/plus';

import { getThumbnailPath } from '@/domain/plate/photoPaths';
import {
  getScaledCount,
  isPlateComplete,
  type PlateCount,
} from '@/domain/plate/plate';
import { useServices } from '@/hooks/useServices';

import { DishGlyph } from './DishGlyph';
import { EmptyDish } from './EmptyDish';
import { Icon } from './Icon';

const MAX_GLYPH_COLONY_COUNT = 28;

type PlateThumbnailProps = {
  plate: PlateCount & { photoPath: string | null };
  size: number;
};

/** Denser for a higher count, and densest for a flagged plate. */
const getGlyphColonyCount = (plate: PlateCount): number =>
  Math.min(
    MAX_GLYPH_COLONY_COUNT,
    Math.ceil(Math.sqrt(getScaledCount(plate) ?? Infinity)),
  );

export const PlateThumbnail = ({
  plate,
  size,
}: PlateThumbnailProps): ReactNode => {
  const { fileStore } = useServices();
  const [failedPath, setFailedPath] = useState<string>();
  const { photoPath } = plate;

  if (photoPath === failedPath) {
    return (
      <View role="img" aria-label="Photo missing">
        <EmptyDish size={size}>
          <Icon glyph={ImageOff} color="textSecondary" size={size * 0.45} />
        </EmptyDish>
      </View>
    );
  }
  if (photoPath) {
    return (
      <Image
        testID="plate-thumbnail"
        source={{ uri: fileStore.getUri(getThumbnailPath(photoPath)) }}
        onError={() => setFailedPath(photoPath)}
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    );
  }
  return isPlateComplete(plate) ? (
    <DishGlyph size={size} colonyCount={getGlyphColonyCount(plate)} />
  ) : (
    <EmptyDish size={size}>
      <Icon glyph={Plus} color="accent" size={size * 0.45} />
    </EmptyDish>
  );
};
