import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TIMELINE_TEXT_PROPS } from '@/components/timeline/timelineTextProps';
import { Chip, Sheet, Typography } from '@/components/ui';
import type { LengthChoice } from '@/domain/arrange/lengthChoices';
import { formatDuration } from '@/domain/dates/formatting';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

/** Keeps the proposed timeboxes visible above a long list. */
const MAX_WINDOW_FRACTION = 0.16;

interface LengthChoiceListProps {
  choices: readonly LengthChoice[];
  onToggle: (taskId: string) => void;
}

function describeChoice({ selection, usualMinutes, typedMinutes }: LengthChoice): string {
  const usual = formatDuration(usualMinutes);
  const typed = formatDuration(typedMinutes);
  return {
    usual: `${usual}, your usual; you said ${typed}`,
    typed: `${typed}, as you said`,
    typedWithoutRoom: `No room for the ${typed} you said`,
    onlyTypedFits: `${typed}, as you said; no room for your usual ${usual}`,
  }[selection];
}

function ChoiceRows({ choices, onToggle }: LengthChoiceListProps): ReactElement[] {
  return choices.map((choice) => {
    const { taskId, title, selection, usualMinutes, typedMinutes } = choice;
    const label = `Use ${formatDuration(selection === 'usual' ? typedMinutes : usualMinutes)}`;
    return (
      <View key={taskId} style={styles.row}>
        <View style={styles.text}>
          <Typography {...TIMELINE_TEXT_PROPS} variant="captionStrong">
            {title}
          </Typography>
          <Typography {...TIMELINE_TEXT_PROPS} variant="caption" tone="secondary" numberOfLines={3}>
            {describeChoice(choice)}
          </Typography>
        </View>
        {selection !== 'onlyTypedFits' && (
          <Chip
            label={label}
            isCompact
            accessibilityLabel={`${label} for ${title}`}
            onPress={() => onToggle(taskId)}
          />
        )}
      </View>
    );
  });
}

export function LengthChoiceList(props: LengthChoiceListProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={{ maxHeight: height * MAX_WINDOW_FRACTION }} persistentScrollbar>
      <ChoiceRows {...props} />
    </ScrollView>
  );
}

/** Replaces the list in a window where it would cover the proposed timeboxes. */
export function LengthChoiceButton(props: LengthChoiceListProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip label="Lengths" isCompact onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Lengths" onClose={() => setIsOpen(false)}>
          <ChoiceRows {...props} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1, paddingVertical: spacing.xs },
});
