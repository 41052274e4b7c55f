import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, PressableArea } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { setTaskAppearance } from '@/repositories/taskAppearance';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { TaskBadge } from '../TaskBadge';
import { AppearanceSheet } from './AppearanceSheet';

export function AppearanceButton({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const context = useWriteContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PressableArea accessibilityLabel="Icon and colour" onPress={() => setIsPickerOpen(true)}>
        <TaskBadge task={task} variant="solid" size={MIN_TOUCH_SIZE} />
        <View style={styles.editMark}>
          <Icon name="pencil" size={10} />
        </View>
      </PressableArea>
      {isPickerOpen && (
        <AppearanceSheet
          task={task}
          onChange={(fields) => setTaskAppearance(context, task.id, fields)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  editMark: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
