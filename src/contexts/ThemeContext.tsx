/** Provides the theme that matches the phone's appearance, with one subscription for the whole app. */

import { createContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../config/theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
