import { createContext, use, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, type Theme } from '../theme';

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  return function useStyles() {
    const theme = useTheme();
    return useMemo(() => StyleSheet.create(createStyles(theme)), [theme]);
  };
}
