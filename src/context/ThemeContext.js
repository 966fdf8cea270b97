import { createContext, use, useMemo } from 'react';
import { THEMES } from '../constants/theme';

export const ThemeContext = createContext(THEMES.dark);

export function useTheme() {
  return use(ThemeContext);
}

/** Returns createStyles(colors) for the current theme. */
export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
