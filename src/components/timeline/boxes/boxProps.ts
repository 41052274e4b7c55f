import type { MinuteRange } from '@/domain/timeline/timeAxis';

import type { FlowFrame } from '../slotFrame';
import type { Stripe } from './OverlapStripes';

/** The props of the box of any schedule entry. */
export interface EntryBoxProps<Entry> {
  entry: Entry;
  /** Not clipped to the day. */
  range: MinuteRange;
  frame: FlowFrame;
  stripes: readonly Stripe[];
  /** True while the current time is inside the box. */
  hasNowLine: boolean;
  /** False outside the mounted range, where the box is an empty button that a screen reader can still reach. */
  hasContent: boolean;
  isFolded: boolean;
  onPress: (entry: Entry) => void;
}
