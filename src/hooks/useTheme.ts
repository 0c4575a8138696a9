import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../config/theme';
import { ThemeContext } from '../contexts/ThemeContext';

/** Returns the theme that matches the phone's appearance setting. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme and returns a hook that selects between them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
