import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Chip, Typography } from '@/components/ui';
import { useNow, useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { describeOverflow } from '@/domain/capture/captureMessages';
import type { ParsedTaskDraft } from '@/domain/capture/parseCapture';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { sumDurationMinutes } from '@/domain/scheduling/freeWindows';
import { sumEstimateMinutes } from '@/domain/tasks/progress';
import { formatListName } from '@/domain/tasks/taskMessages';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listUnplacedTasks } from '@/repositories/timeboxes';
import { spacing } from '@/theme';

interface LaterSuggestionProps {
  drafts: readonly ParsedTaskDraft[];
  date: LocalDate;
  onAccept: () => void;
}

function LaterSuggestion({ drafts, date, onAccept }: LaterSuggestionProps): ReactElement | null {
  const now = useNow();
  const today = useToday();
  const { freeWindows, isLoaded } = useDaySchedule(date);
  const unplacedMinutes = useDayRecords([date], (records) =>
    sumEstimateMinutes(listUnplacedTasks(records, date, now)),
  );
  if (!isLoaded || unplacedMinutes === null) return null;
  const message = describeOverflow(drafts, date, sumDurationMinutes(freeWindows) - unplacedMinutes, today);
  if (!message) return null;
  return (
    <Banner
      icon="hourglass-outline"
      tone="accent"
      message={message}
      action={{ label: 'Use Later', onPress: onAccept }}
    />
  );
}

interface PasteDestinationProps {
  drafts: readonly ParsedTaskDraft[];
  viewedDate: LocalDate | null;
  listDate: LocalDate | null;
  onChooseList: (listDate: LocalDate | null) => void;
}

/** Asks where the tasks with no day go. */
export function PasteDestination({
  drafts,
  viewedDate,
  listDate,
  onChooseList,
}: PasteDestinationProps): ReactElement | null {
  const today = useToday();
  if (drafts.every(({ date }) => date !== undefined)) return null;
  const days = [today, addDaysToDate(today, 1), viewedDate, listDate].filter((date) => date !== null);
  return (
    <View style={styles.destination}>
      <View style={styles.choices}>
        <Typography variant="caption" tone="secondary">
          Add to
        </Typography>
        {[...new Set(days.sort()), null].map((date) => (
          <Chip
            key={date ?? 'later'}
            label={formatListName(date, today)}
            accessibilityLabel={`Add to ${formatListName(date, today)}`}
            isSelected={date === listDate}
            onPress={() => onChooseList(date)}
          />
        ))}
      </View>
      {listDate !== null && (
        <LaterSuggestion drafts={drafts} date={listDate} onAccept={() => onChooseList(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  destination: { gap: spacing.xs, paddingBottom: spacing.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs + 2 },
});
