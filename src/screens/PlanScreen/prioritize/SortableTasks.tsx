import type { ReactElement } from 'react';
import type { FlatList } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import type { Task } from '@/contracts/records';
import { MOTION_DURATION_MS } from '@/theme';

import { RANKED_ROW_GAP } from './RankedTaskRow';

interface SortableTasksProps {
  tasks: Task[];
  renderItem: SortableGridRenderItem<Task>;
  scrollableRef: AnimatedRef<FlatList<Task>>;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function SortableTasks({
  tasks,
  renderItem,
  scrollableRef,
  onMove,
}: SortableTasksProps): ReactElement {
  return (
    <Sortable.Grid
      data={tasks}
      renderItem={renderItem}
      columns={1}
      rowGap={RANKED_ROW_GAP}
      customHandle
      dragActivationDelay={0}
      // A drag from the handle starts at once, so early movement must not cancel it.
      dragActivationFailOffset={Infinity}
      activationAnimationDuration={MOTION_DURATION_MS}
      dropAnimationDuration={MOTION_DURATION_MS}
      activeItemScale={1.02}
      inactiveItemOpacity={0.8}
      overDrag="vertical"
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollableRef}
      onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
    />
  );
}
