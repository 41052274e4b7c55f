import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  padding,
  widgetURL,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from '@/domain/widgets/widgetSnapshot';

import type { WidgetPalette } from '../widgetPalette';
import type { TaskSymbols } from './taskSymbols';

export interface TodayWidgetProps {
  content: WidgetContent;
  palettes: { light: WidgetPalette; dark: WidgetPalette };
  taskSymbols: TaskSymbols;
  /** The titles and names in `content` to align right. The extension cannot import `isRightToLeft`. */
  rightToLeftTexts: string[];
}

/**
 * Babel turns this function into a string that the widget extension evaluates alone. It can therefore use
 * only its parameters and the @expo/ui imports, and no syntax that needs a Babel helper, such as spread.
 */
export function TodayWidget(props: Partial<TodayWidgetProps>, environment: WidgetEnvironment): ReactElement {
  'widget';
  const content = props.content;
  // WidgetKit renders its placeholder with empty props.
  if (!content || !props.palettes) {
    const material = containerBackground({ type: 'material', material: 'regular' }, 'widget');
    return <Text modifiers={[material]}>Open Tidebox</Text>;
  }

  const palette = environment.colorScheme === 'dark' ? props.palettes.dark : props.palettes.light;
  const gradient = containerBackground(
    {
      type: 'linearGradient',
      colors: [palette.gradientStart, palette.gradientEnd],
      startPoint: { x: 0.5, y: 0 },
      endPoint: { x: 0.5, y: 1 },
    },
    'widget',
  );

  function listDirectionModifiers(text: string): ViewModifier[] {
    if (!props.rightToLeftTexts?.includes(text)) return [];
    return [multilineTextAlignment('trailing'), frame({ maxWidth: Infinity, alignment: 'trailing' })];
  }

  function renderText(text: string, size: number, color: string, lineCount: number): ReactElement {
    const textFont = font({ size, weight: size > 15 ? 'heavy' : 'semibold', design: 'rounded' });
    const modifiers = [textFont, foregroundStyle(color), lineLimit(lineCount)];
    return <Text modifiers={modifiers.concat(listDirectionModifiers(text))}>{text}</Text>;
  }

  // The Lock Screen draws in one tint, and removes the background, so this size sets no colour.
  if (environment.widgetFamily === 'accessoryRectangular') {
    const summary =
      content.kind === 'day'
        ? content.headline
        : { label: 'Tidebox', title: content.title, url: content.url };
    const icon = content.kind === 'day' ? content.headline.appearance?.icon : undefined;
    const iconSymbol = icon && props.taskSymbols?.[icon];
    return (
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' }), gradient, widgetURL(summary.url)]}
      >
        <HStack spacing={4}>
          {iconSymbol ? <Image systemName={iconSymbol} size={12} /> : null}
          <Text modifiers={[font({ size: 13, design: 'rounded' }), lineLimit(1)]}>{summary.label}</Text>
        </HStack>
        <Text
          modifiers={[font({ size: 15, weight: 'bold', design: 'rounded' }), lineLimit(2)].concat(
            listDirectionModifiers(summary.title),
          )}
        >
          {summary.title}
        </Text>
      </VStack>
    );
  }

  if (content.kind === 'notice') {
    const symbol = content.icon === 'lock' ? 'lock.circle.fill' : 'sun.max.circle.fill';
    return (
      <VStack spacing={4} modifiers={[multilineTextAlignment('center'), gradient, widgetURL(content.url)]}>
        <Image systemName={symbol} size={30} color={palette.accent} />
        {renderText(content.title, 16, palette.text, 2)}
        {renderText(content.message, 12, palette.textSecondary, 2)}
      </VStack>
    );
  }

  const isSmall = environment.widgetFamily === 'systemSmall';
  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });
  const addButton = (
    <Link destination={content.captureUrl} modifiers={[accessibilityLabel('Add a task')]}>
      <Image
        systemName="plus.circle.fill"
        size={32}
        color={palette.accent}
        modifiers={[frame({ width: 44, height: 44 })]}
      />
    </Link>
  );
  const appearance = content.headline.appearance;
  const taskSymbol = appearance && props.taskSymbols?.[appearance.icon];
  const labelColor = (appearance && palette.tones[appearance.color]) ?? palette.accent;
  const headline = (
    <VStack alignment="leading" spacing={2} modifiers={[fill]}>
      <HStack>
        {renderText(content.dateLabel, 13, palette.textSecondary, 1)}
        <Spacer />
        {/* Before iOS 17, a small widget has only one tap target. */}
        {isSmall ? null : addButton}
      </HStack>
      <Spacer minLength={0} />
      <HStack spacing={4}>
        {taskSymbol ? <Image systemName={taskSymbol} size={13} color={labelColor} /> : null}
        {renderText(content.headline.label, 13, labelColor, 1)}
      </HStack>
      {renderText(content.headline.title, 18, palette.text, 2)}
      {isSmall ? renderText(content.habitSummary, 12, palette.textSecondary, 1) : null}
    </VStack>
  );
  // A tinted home screen draws every opaque colour in one tint, which would hide the card's text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const cardBackground = background(isFullColor ? palette.surface : 'transparent');
  const habitsCard = (
    <Link destination={content.habitsUrl}>
      <VStack
        alignment="leading"
        spacing={5}
        modifiers={[padding({ all: 10 }), fill, cardBackground, cornerRadius(16)]}
      >
        {renderText(content.habitSummary, 12, palette.textSecondary, 1)}
        {content.habits.length === 0 ? renderText(content.habitHint, 13, palette.accent, 2) : null}
        {content.habits.slice(0, 4).map((habit, index) => (
          <HStack key={index} spacing={6}>
            <Image
              systemName={habit.isChecked ? 'checkmark.circle.fill' : 'circle'}
              size={14}
              color={palette.tones[habit.color] ?? palette.accent}
              modifiers={[accessibilityLabel(habit.isChecked ? 'Done' : 'Not done')]}
            />
            {renderText(habit.name, 13, palette.text, 1)}
          </HStack>
        ))}
      </VStack>
    </Link>
  );

  return (
    <HStack spacing={8} modifiers={[gradient, widgetURL(content.headline.url)]}>
      {headline}
      {isSmall ? null : habitsCard}
    </HStack>
  );
}
