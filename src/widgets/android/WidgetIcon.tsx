'use no memo';

import type { ReactElement } from 'react';
import { SvgWidget, type HexColor } from 'react-native-android-widget';

/** Strokes inside a 24-unit disc. */
const ICON_PATHS = {
  add: 'M12 7.5v9M7.5 12h9',
  check: 'M7.5 12.5l3 3l6-7',
  lock: 'M8.5 11.5h7v5h-7zM9.8 11.5v-2a2.2 2.2 0 0 1 4.4 0v2',
  sun: 'M6.5 15.5h11M9 15.5a3 3 0 0 1 6 0M12 8v1.5M7.5 10l1 1M16.5 10l-1 1',
};

interface WidgetIconProps {
  /** Null draws an empty ring. */
  name: keyof typeof ICON_PATHS | null;
  size: number;
  color: HexColor;
  strokeColor: HexColor;
}

export function WidgetIcon({ name, size, color, strokeColor }: WidgetIconProps): ReactElement {
  const shapes = name
    ? `<circle cx="12" cy="12" r="12" fill="${color}"/><path d="${ICON_PATHS[name]}" fill="none" stroke="${strokeColor}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>`
    : `<circle cx="12" cy="12" r="10.7" fill="none" stroke="${color}" stroke-width="2.6"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${shapes}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
