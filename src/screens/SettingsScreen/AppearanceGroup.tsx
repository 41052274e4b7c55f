import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, SegmentedControl } from '@/components/ui';
import { appearanceValue, type Appearance } from '@/context/ThemeContext';
import { useDeviceValue } from '@/hooks/store/useLocalValue';
import { spacing } from '@/theme';

const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceGroup(): ReactElement {
  const [appearance, setAppearance] = useDeviceValue(appearanceValue);
  return (
    <ListGroup title="Appearance">
      <View style={styles.row}>
        <SegmentedControl
          isOnSurface
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
