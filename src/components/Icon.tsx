import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';

type IconProps = { glyph: LucideIcon; color?: ColorRole; size?: number };

export const Icon = ({
  glyph: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactNode => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
};
