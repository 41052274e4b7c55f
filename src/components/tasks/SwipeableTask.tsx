import { useRef, type ReactElement, type ReactNode } from 'react';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeActionPanel, type SwipeAction } from './SwipeActionPanel';

const SWIPE_THRESHOLD = 96;

interface SwipeableTaskProps {
  rightSwipeAction: SwipeAction;
  leftSwipeAction: SwipeAction;
  isEnabled: boolean;
  /** True from the start of a drag until the row has closed. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

export function SwipeableTask({
  rightSwipeAction,
  leftSwipeAction,
  isEnabled,
  onSwipingChange,
  children,
}: SwipeableTaskProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function runSwipeAction(direction: SwipeDirection): void {
    if (direction === SwipeDirection.RIGHT) {
      swipeableRef.current?.close();
      rightSwipeAction.run();
    } else {
      // The list recycles this view for another task, so it closes without an animation.
      swipeableRef.current?.reset();
      // reset() leaves the library's tap gesture enabled, which would cancel presses on the recycled row.
      swipeableRef.current?.close();
      onSwipingChange(false);
      leftSwipeAction.run();
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={runSwipeAction}
      onSwipeableClose={() => onSwipingChange(false)}
      renderLeftActions={() => <SwipeActionPanel side="left" action={rightSwipeAction} />}
      renderRightActions={() => <SwipeActionPanel side="right" action={leftSwipeAction} />}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
