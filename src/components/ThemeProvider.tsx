import { useColorScheme } from 'react-native';
import type { ReactNode } from 'react';

import { ThemeContext } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { darkTheme, lightTheme } from '@/theme/theme';

/** Renders nothing until the settings load, so no screen sees the defaults. */
export const ThemeProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const isLoading = useAppSelector(
    state => state.settings.status === 'loading',
  );
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return isLoading ? null : (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
};
