import { PALETTE_COLORS, type PaletteColor } from '@/domain/palette';
import { foldText } from '@/domain/text/foldText';

import { TASK_ICONS, type TaskIcon } from './taskIcons';
import { MISLEADING_COMPOUNDS, TITLE_KEYWORDS } from './titleKeywords';

const DEFAULT_ICON: TaskIcon = 'bookmark';

/** A task, or anything else that has a title, such as a timebox without a task. */
export interface AppearanceSource {
  title: string;
  icon?: string | null;
  color?: string | null;
}

export interface TaskAppearance {
  icon: TaskIcon;
  color: PaletteColor;
}

function isTaskIcon(icon: string): icon is TaskIcon {
  return Object.hasOwn(TASK_ICONS, icon);
}

function findKeywordIcon(title: string): TaskIcon | undefined {
  // Leading emoji and punctuation would hide the first word from the patterns that start with `^`.
  const text = foldText(title)
    .replace(/^[^a-z0-9]+|[^a-z0-9]+$/g, '')
    .replace(MISLEADING_COMPOUNDS, '_');
  return TITLE_KEYWORDS.find(({ pattern }) => pattern.test(text))?.icon;
}

/** A stored `icon` or `color` wins over the title's keywords, unless only a newer version knows it. */
export function getTaskAppearance({ title, icon, color }: AppearanceSource): TaskAppearance {
  const taskIcon = icon && isTaskIcon(icon) ? icon : (findKeywordIcon(title) ?? DEFAULT_ICON);
  return {
    icon: taskIcon,
    color: PALETTE_COLORS.find((paletteColor) => paletteColor === color) ?? TASK_ICONS[taskIcon].color,
  };
}
