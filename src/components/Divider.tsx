import { View } from 'react-native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

export const Divider = (): ReactNode => {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.hairline }} />;
};
