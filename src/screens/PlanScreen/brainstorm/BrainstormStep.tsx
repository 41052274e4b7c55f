import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CaptureList } from '@/components/capture/CaptureList';
import { DayListActions } from '@/components/capture/DayListActions';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner, Button, Chip, EmptyState } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { describeDueTasks } from '@/domain/tasks/deadlines';
import { useIsShortForText } from '@/hooks/layout/useIsShortForText';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { listDueTasks } from '@/repositories/taskDeadlines';
import { spacing } from '@/theme';

import { DueTasksSheet } from './DueTasksSheet';

/** In a shorter window, or with larger text, the banners and links scroll with the rows. */
const MAX_COMPACT_WINDOW_HEIGHT = 660;
const EMPTY_MESSAGE = 'Type a task and press Return, then the next. Don’t sort yet, just get it all out.';

interface BrainstormStepProps {
  date: LocalDate;
  onNext: () => void;
}

export function BrainstormStep({ date, onNext }: BrainstormStepProps): ReactElement {
  const bottomInset = useTabBarInset();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MAX_COMPACT_WINDOW_HEIGHT;
  const isShortForText = useIsShortForText();
  const today = useToday();
  const dueTasks = usePartialRecords((records) => listDueTasks(records, date, today));
  const hasTasks = usePartialRecords((records) => records.listByDate('task', date).length > 0);
  const [isDueSheetOpen, setIsDueSheetOpen] = useState(false);

  const banners = (
    <>
      <SyncBanner />
      {dueTasks.length > 0 && (
        <Banner
          icon="flag-outline"
          message={describeDueTasks(dueTasks, today)}
          action={{ label: 'Review', onPress: () => setIsDueSheetOpen(true) }}
        />
      )}
    </>
  );
  const links = <DayListActions date={date} />;
  // In the compact layout Next sits beside the summary, where no toast covers it, and the links follow the rows.
  const nextChip = (
    <Chip label="Next" trailingIcon="arrow-forward" accessibilityLabel="Next: Prioritize" onPress={onNext} />
  );
  const nextButton = (
    <Button
      label="Next: Prioritize"
      trailingIcon="arrow-forward"
      variant="tinted"
      onPress={onNext}
      style={styles.nextButton}
    />
  );
  return (
    <>
      {!isCompact && !isKeyboardVisible && <View style={styles.fixedBanners}>{banners}</View>}
      <CaptureList
        listDate={date}
        bottomInset={bottomInset}
        summaryActions={isCompact && hasTasks ? nextChip : links}
        header={
          !isCompact ? undefined : (
            <View style={styles.scrollingBanners}>
              {banners}
              {/* Adds a gap above the first row only when a banner shows. */}
              <View />
            </View>
          )
        }
        emptyState={
          <EmptyState
            drawing="kite"
            title="What’s on your mind?"
            message={EMPTY_MESSAGE}
            isCompact={isShortForText}
          />
        }
        isFooterDocked={!isCompact}
        footer={isCompact ? <View style={styles.scrollingLinks}>{links}</View> : nextButton}
      />
      {isDueSheetOpen && (
        <DueTasksSheet tasks={dueTasks} date={date} onClose={() => setIsDueSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fixedBanners: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  scrollingBanners: { gap: spacing.sm },
  scrollingLinks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginTop: spacing.xs },
  nextButton: { marginVertical: spacing.sm },
});
