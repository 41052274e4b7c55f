import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ColorPicker, IconBadge, PressableArea, Sheet, Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { TASK_ICONS, type TaskIcon } from '@/domain/tasks/taskIcons';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

const ICON_NAMES = Object.keys(TASK_ICONS) as TaskIcon[];

interface AppearanceSheetProps {
  task: Task;
  onChange: (fields: Pick<Task, 'icon' | 'color'>) => void;
  onClose: () => void;
}

export function AppearanceSheet({ task, onChange, onClose }: AppearanceSheetProps): ReactElement {
  const appearance = getTaskAppearance(task);
  const isCustom = Boolean(task.icon ?? task.color);
  return (
    <Sheet
      title="Icon and colour"
      subtitle={isCustom ? 'Chosen by you' : 'Chosen from the title'}
      footer={
        <View style={styles.footer}>
          <Button
            label="Match the title"
            variant="tinted"
            isDisabled={!isCustom}
            onPress={() => onChange({ icon: null, color: null })}
            style={styles.button}
          />
          <Button label="Done" onPress={onClose} style={styles.button} />
        </View>
      }
      onClose={onClose}
    >
      <ColorPicker value={appearance.color} onChange={(color) => onChange({ color })} />
      <View style={styles.field}>
        <Typography variant="captionStrong" tone="secondary" aria-hidden>
          Icon
        </Typography>
        <View role="radiogroup" accessibilityLabel="Icon" style={styles.grid}>
          {ICON_NAMES.map((icon) => (
            <PressableArea
              key={icon}
              role="radio"
              aria-checked={icon === appearance.icon}
              accessibilityLabel={`${TASK_ICONS[icon].label} icon`}
              onPress={() => onChange({ icon })}
              style={styles.cell}
            >
              <IconBadge
                name={icon}
                tone={getTaskAppearance({ ...task, icon }).color}
                variant={icon === appearance.icon ? 'solid' : 'tinted'}
                size={40}
              />
            </PressableArea>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  field: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', height: MIN_TOUCH_SIZE + 2, alignItems: 'center', justifyContent: 'center' },
});
