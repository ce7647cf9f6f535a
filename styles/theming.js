import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from './metrics';
import {THEMES} from './themes';

export const ThemeContext = createContext(THEMES[0]);

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for styles that depend on the theme, built once per theme. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(describe(theme)));
    }
    return sheets.get(theme);
  };
}

export const raised = (theme, role = 'card') => ({
  backgroundColor: theme[role],
  borderRadius: RADIUS,
  boxShadow: `3px 3px 4px ${theme.shadow}`,
});
