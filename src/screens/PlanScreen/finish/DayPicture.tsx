import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import type { Interval } from '@/domain/dates/intervals';
import { HOUR_MS } from '@/domain/dates/wallClock';
import type { ScheduleEntry } from '@/domain/scheduling/scheduleEntries';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme';
import { clamp } from '@/utils/clamp';

const ICON_SIZE = 14;
const BLOCK_GAP = 2;
const MIN_BLOCK_WIDTH = 4;

/** From the first entry to the last in whole hours, or the working hours of a day without entries. */
function getDrawnInterval({ entries, axis }: DaySchedule): Interval {
  if (entries.length === 0) return axis.workingInterval;
  const startHour = Math.floor((Math.min(...entries.map(({ start }) => start)) - axis.start) / HOUR_MS);
  const endHour = Math.ceil((Math.max(...entries.map(({ end }) => end)) - axis.start) / HOUR_MS);
  return {
    start: axis.start + Math.max(0, startHour) * HOUR_MS,
    end: Math.min(axis.end, axis.start + endHour * HOUR_MS),
  };
}

interface Block {
  entry: ScheduleEntry;
  left: number;
  width: number;
}

/** Of the entries that share a position in the bar, only the last would be visible, so it alone gets a block. */
function listBlocks(entries: readonly ScheduleEntry[], { start, end }: Interval, barWidth: number): Block[] {
  const getOffset = (instant: number): number =>
    (clamp(instant, start, end) - start) * (barWidth / (end - start));
  const blocksByPosition = new Map<string, Block>();
  for (const entry of entries) {
    const left = getOffset(entry.start);
    const width = Math.max(MIN_BLOCK_WIDTH, getOffset(entry.end) - left - BLOCK_GAP);
    // An event is an outline, which hides no other block.
    const position = [Math.round(left), Math.round(width), entry.kind === 'event'].join();
    blocksByPosition.set(position, { entry, left, width });
  }
  return [...blocksByPosition.values()];
}

function EntryBlock({ entry, left, width }: Block): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  if (entry.kind === 'event') return <View style={[styles.block, styles.event, { left, width }]} />;
  const { icon, color } =
    entry.kind === 'routine'
      ? ({ icon: 'repeat', color: 'routine' } as const)
      : getTaskAppearance(entry.task ?? entry);
  return (
    <View style={[styles.block, { left, width, backgroundColor: colors[color].base }]}>
      {width >= ICON_SIZE + BLOCK_GAP && <Icon name={icon} size={ICON_SIZE} color={colors[color].onBase} />}
    </View>
  );
}

/** The day as one bar, with a block for each timebox, routine and event. */
export function DayPicture({
  schedule,
  totals,
}: {
  schedule: DaySchedule;
  totals: readonly string[];
}): ReactElement {
  const styles = useStyles();
  const formatTime = useFormatTime();
  const [barWidth, setBarWidth] = useState(0);
  const { start, end } = getDrawnInterval(schedule);
  const middle = (start + end) / 2;
  const blocks = barWidth === 0 ? [] : listBlocks(schedule.entries, { start, end }, barWidth);
  return (
    <Card accessible accessibilityLabel={totals.join(', ')} style={styles.card}>
      <View style={styles.totals}>
        {totals.map((total) => (
          <Typography key={total} variant="calloutStrong">
            {total}
          </Typography>
        ))}
      </View>
      <View onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)} style={styles.bar}>
        {schedule.entries.length === 0 && (
          <Typography variant="caption" tone="secondary" isCentered>
            Nothing has a time yet
          </Typography>
        )}
        {blocks.map((block) => (
          <EntryBlock key={block.entry.id} {...block} />
        ))}
      </View>
      <View style={styles.times}>
        {[start, middle, end].map((instant) => (
          <Typography
            key={instant}
            variant="micro"
            tone="secondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatTime(instant)}
          </Typography>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  bar: {
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: radii.sm / 2,
    backgroundColor: colors.surfaceSunken,
  },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm / 2,
  },
  event: { borderWidth: 1.5, borderColor: colors.event.base },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
}));
