import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton, ListRow, Sheet } from '@/components/ui';

import type { TaskSelection } from './useTaskSelection';

interface SelectionMenuProps {
  selection: TaskSelection;
  /** Replaces the default "…" button. */
  renderTrigger?: (triggerProps: { accessibilityLabel: string; onPress: () => void }) => ReactElement;
}

/** The tap alternative to a long press on a row. */
export function SelectionMenu({ selection, renderTrigger }: SelectionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  const triggerProps = { accessibilityLabel: 'List options', onPress: openMenu };
  return (
    <>
      {renderTrigger?.(triggerProps) ?? <IconButton icon="ellipsis-horizontal" {...triggerProps} />}
      {isOpen && (
        <Sheet
          title="Several at once"
          subtitle="Move, label, complete or delete them together."
          onClose={() => setIsOpen(false)}
        >
          <View>
            <ListRow
              icon="checkbox-outline"
              title="Select tasks"
              subtitle="Or press and hold a task"
              onPress={() => closeAndRun(selection.selectNone)}
            />
            <ListRow
              icon="checkmark-done"
              title="Select all tasks"
              onPress={() => closeAndRun(selection.selectAll)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
