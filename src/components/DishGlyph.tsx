import { View } from 'react-native';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const GOLDEN_ANGLE_RADIANS = 2.39996;
const COLONY_AREA_RATIO = 0.34;

type DishGlyphProps = { size: number; colonyCount: number };

/** Zero-length segments on a spiral; round line caps turn them into dots. */
const createColonyPath = (size: number, colonyCount: number): string =>
  Array.from({ length: colonyCount }, (_, index) => {
    const distance =
      size * COLONY_AREA_RATIO * Math.sqrt((index + 0.5) / colonyCount);
    const angle = index * GOLDEN_ANGLE_RADIANS;
    const x = size / 2 + distance * Math.cos(angle);
    const y = size / 2 + distance * Math.sin(angle);
    return `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`;
  }).join('');

/** A drawing of a Petri dish. */
export const DishGlyph = ({ size, colonyCount }: DishGlyphProps): ReactNode => {
  const { colors } = useTheme();
  const center = size / 2;
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle
          cx={center}
          cy={center}
          r={center - 1}
          fill={colors.inset}
          stroke={colors.fieldBorder}
        />
        <Circle
          cx={center}
          cy={center}
          r={center * 0.9 - 2}
          fill={colors.accentTint}
        />
        <Path
          d={createColonyPath(size, colonyCount)}
          stroke={colors.accent}
          strokeWidth={2 + size / 50}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};
