import { useRef, type ReactElement, type ReactNode } from 'react';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeActionPanel } from './SwipeActionPanel';

const SWIPE_THRESHOLD = 96;

interface SwipeableTaskProps {
  isDone: boolean;
  onToggleDone: () => void;
  onDelete: () => void;
  /** True from the start of a drag until the row has closed. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

/** A swipe to the right completes or reopens the task, and a swipe to the left deletes it. */
export function SwipeableTask({
  isDone,
  onToggleDone,
  onDelete,
  onSwipingChange,
  children,
}: SwipeableTaskProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function runSwipeAction(direction: SwipeDirection): void {
    if (direction === SwipeDirection.RIGHT) {
      swipeableRef.current?.close();
      onToggleDone();
    } else {
      // The list recycles this view for another task, so it closes without an animation.
      swipeableRef.current?.reset();
      // reset() leaves the library's tap gesture enabled, which would cancel presses on the recycled row.
      swipeableRef.current?.close();
      onSwipingChange(false);
      onDelete();
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={runSwipeAction}
      onSwipeableClose={() => onSwipingChange(false)}
      renderLeftActions={() => (
        <SwipeActionPanel
          side="left"
          tone="accent"
          icon={isDone ? 'arrow-undo' : 'checkmark'}
          label={isDone ? 'Reopen' : 'Done'}
        />
      )}
      renderRightActions={() => <SwipeActionPanel side="right" tone="danger" icon="trash" label="Delete" />}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
