import { useState, type ReactElement } from 'react';

import { DatePickerSheet, Icon, PressableArea, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { formatRelativeDate } from '@/domain/dates/formatting';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

interface PlanDateButtonProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function PlanDateButton({ date, onChange }: PlanDateButtonProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const isNarrowForText = useIsNarrowForText();
  // The icons give way to the screen's title, first the calendar and then the chevron.
  const hasCalendarIcon = !isNarrow && !isNarrowForText;
  const hasChevron = !isNarrow || !isNarrowForText;
  const label = formatRelativeDate(date, useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PressableArea
        accessibilityLabel={`Day to plan: ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, isNarrow && styles.narrowButton]}
      >
        {hasCalendarIcon && <Icon name="calendar-outline" size={16} />}
        <Typography variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {label}
        </Typography>
        {hasChevron && <Icon name="chevron-down" size={14} />}
      </PressableArea>
      {isPickerOpen && (
        <DatePickerSheet
          title="Which day?"
          value={date}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
  narrowButton: { gap: 2, paddingHorizontal: spacing.sm + 1 },
}));
