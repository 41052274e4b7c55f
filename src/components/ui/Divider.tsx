import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}
