import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIs24HourClock } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { BoxContent } from './BoxContent';
import { BoxOutline } from './BoxOutline';
import { getItemAppearance } from './itemAppearance';
import { useSurfaceStyle } from './useSurfaceStyle';
import { memoDeep } from '../memoDeep';
import type { FlowFrame } from '../slotFrame';

export interface ProposedTimebox extends Interval {
  kind: 'proposal';
  id: string;
  title: string;
  /** Gives the box its icon and colour. Without it they come from `title`. */
  task?: Task;
  isPriority: boolean;
}

interface ProposalBoxProps {
  proposal: ProposedTimebox;
  range: MinuteRange;
  frame: FlowFrame;
}

export const ProposalBox = memoDeep(function ProposalBox({
  proposal,
  range,
  frame,
}: ProposalBoxProps): ReactElement {
  const times = formatMinuteRange(range, useIs24HourClock());
  const appearance = getItemAppearance(proposal);
  const surfaceStyle = useSurfaceStyle(appearance.tone, frame.height, 'outlined');
  return (
    <View
      accessible
      accessibilityLabel={`${proposal.title}, ${times}, proposed`}
      style={[frame, surfaceStyle]}
    >
      <BoxOutline tone={appearance.tone} height={frame.height} variant="dashed" />
      <BoxContent {...appearance} detail={times} width={frame.width} height={frame.height} />
    </View>
  );
});
