import { StyleSheet } from 'react-native';

import { useIsDarkScheme } from '@/context/ThemeContext';
import { darkColors, lightColors, type Colors } from '@/theme';

/** Builds the styles once for each colour scheme, and returns a hook that selects the current ones. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useIsDarkScheme() ? darkStyles : lightStyles;
  };
}
