import { useColors } from '@/context/ThemeContext';
import { getTaskAppearance, type AppearanceSource } from '@/domain/tasks/taskAppearance';
import type { Tone } from '@/theme';

export function useTaskTone(task: AppearanceSource): Tone {
  return useColors()[getTaskAppearance(task).color];
}
