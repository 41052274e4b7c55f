import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIs24HourClock } from '@/context/TimeContext';
import type { Interval } from '@/domain/dates/intervals';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { BoxContent } from './BoxContent';
import { BoxSurface } from './BoxSurface';
import type { Frame } from '../slotFrame';

export interface ProposedTimebox extends Interval {
  kind: 'proposal';
  id: string;
  title: string;
  isPriority: boolean;
}

interface ProposalBoxProps {
  proposal: ProposedTimebox;
  range: MinuteRange;
  frame: Frame;
}

export function ProposalBox({
  proposal: { title, isPriority },
  range,
  frame,
}: ProposalBoxProps): ReactElement {
  const times = formatMinuteRange(range, useIs24HourClock());
  const tone = isPriority ? 'priority' : 'accent';
  return (
    <View accessible accessibilityLabel={`${title}, ${times}, proposed`} style={frame}>
      <BoxSurface tone={tone} height={frame.height} variant="proposed" />
      <BoxContent
        title={title}
        detail={times}
        icon={getTaskAppearance({ title }).icon}
        tone={tone}
        width={frame.width}
        height={frame.height}
        isPriority={isPriority}
      />
    </View>
  );
}
