import { Platform, type TextInputProps } from 'react-native';

import { useColors, useIsDarkScheme } from '@/context/ThemeContext';

const SELECTION_ALPHA = '55';

export function useInputColors(): TextInputProps {
  const { textSecondary, progress } = useColors();
  return {
    placeholderTextColor: textSecondary,
    // Android draws the selection in exactly this colour, and an opaque one hides the text.
    selectionColor: Platform.OS === 'android' ? `${progress}${SELECTION_ALPHA}` : progress,
    cursorColor: progress,
    selectionHandleColor: progress,
    keyboardAppearance: useIsDarkScheme() ? 'dark' : 'light',
  };
}
