import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { Colors } from '@/theme';

/** Returns a hook that selects the styles of the current colour scheme. Each scheme's are built at their first use. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
