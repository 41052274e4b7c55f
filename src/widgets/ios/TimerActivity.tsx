import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { TimerStatus } from '@/domain/reminders/timerStatus';

interface TimerActivityProps {
  status: TimerStatus;
  url: string;
  colors: Record<'background' | 'text' | 'textSecondary' | 'accent', string>;
}

/** Evaluated alone in the widget extension, under the same restrictions as TodayWidget. */
export function TimerActivity(
  props: TimerActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = props.colors;
  const display = environment.isStale ? props.status.stale : props.status.current;
  const interval = display.countdown && {
    lower: new Date(display.countdown.start),
    upper: new Date(display.countdown.end),
  };

  function renderText(text: string, size: number, color: string): ReactElement {
    const textFont = font({ size, weight: 'semibold', design: 'rounded' });
    return <Text modifiers={[textFont, foregroundStyle(color), lineLimit(1)]}>{text}</Text>;
  }

  function renderCountdown(size: number): ReactElement {
    if (!interval) {
      return (
        <Image
          systemName={environment.isStale ? 'flag.fill' : 'pause.fill'}
          size={size}
          color={colors.accent}
        />
      );
    }
    return (
      <Text
        timerInterval={interval}
        countsDown
        modifiers={[
          font({ size, weight: 'bold', design: 'rounded' }),
          monospacedDigit(),
          foregroundStyle(colors.accent),
          multilineTextAlignment('trailing'),
          // A timer text takes all the width that it is offered. This fits "0:00:00".
          frame({ width: size * 4, alignment: 'trailing' }),
        ]}
      />
    );
  }

  const details = (
    <VStack spacing={10}>
      <HStack spacing={8}>
        <VStack alignment="leading" spacing={2}>
          {renderText(props.status.title, 17, colors.text)}
          {renderText(display.label, 13, colors.textSecondary)}
        </VStack>
        <Spacer />
        {renderCountdown(30)}
      </HStack>
      {interval ? (
        <ProgressView
          timerInterval={interval}
          countsDown={false}
          modifiers={[tint(colors.accent), labelsHidden()]}
        />
      ) : null}
    </VStack>
  );
  const link = widgetURL(props.url);
  const icon = <Image systemName="timer" size={16} color={colors.accent} modifiers={[link]} />;

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background), link]}>
        {details}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: renderCountdown(14),
    minimal: icon,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 }), link]}>{details}</VStack>,
  };
}
