import { useIsDarkScheme } from '@/context/ThemeContext';
import type { Tone } from '@/theme';
import { getHabitTone } from '@/theme/habitColors';

export function useHabitTone(color: string): Tone {
  return getHabitTone(color, useIsDarkScheme());
}
