import { createContext, use } from 'react';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { lightTheme, type Theme } from '@/theme/theme';

type StyleFactory<T> = (theme: Theme) => T;

export const ThemeContext = createContext<Theme>(lightTheme);

export const useTheme = (): Theme => use(ThemeContext);

const getStyles = weakMapMemoize(
  <T>(createStyles: StyleFactory<T>, theme: Theme): T => createStyles(theme),
);

/** Calls the module-level `createStyles` once per theme, for all instances. */
export const useStyles = <T>(createStyles: StyleFactory<T>): T =>
  getStyles(createStyles, useTheme());
