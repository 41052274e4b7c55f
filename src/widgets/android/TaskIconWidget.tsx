'use no memo';

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { FlexWidget, IconWidget, type HexColor } from 'react-native-android-widget';

import type { TaskIcon } from '@/domain/tasks/taskIcons';

const BADGE_SIZE = 20;

interface TaskIconWidgetProps {
  icon: TaskIcon;
  color: HexColor;
  glyphColor: HexColor;
}

/** The font is among the widget's `fonts` in app.json. */
export function TaskIconWidget({ icon, color, glyphColor }: TaskIconWidgetProps): ReactElement {
  const glyph = String.fromCodePoint(Number(Ionicons.glyphMap[icon]));
  return (
    <FlexWidget
      style={{
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        borderRadius: BADGE_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: color,
      }}
    >
      <IconWidget font="Ionicons" icon={glyph} size={12} style={{ color: glyphColor }} />
    </FlexWidget>
  );
}
