import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/theme';

/** Square, because a round check completes a task. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View style={styles.mark}>
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={26}
        tone={isSelected ? 'accent' : 'secondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { width: MIN_TOUCH_SIZE, alignItems: 'center' } });
