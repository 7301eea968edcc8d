import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { type Colors, THEMES } from '@/constants/colors';

const getSystemTheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// A shared store: `useColorScheme` would register one listener per component.
const useTheme = create<keyof typeof THEMES>(getSystemTheme);
Appearance.addChangeListener(() => useTheme.setState(getSystemTheme()));

export const useColors = (): Colors => THEMES[useTheme()];

/** Returns a hook that selects the style sheet for the current theme. */
export function createThemedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  defineStyles: (colors: Colors) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme()];
  };
}
