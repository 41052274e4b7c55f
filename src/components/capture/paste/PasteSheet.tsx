import { useEffect, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { describeDraftTotals } from '@/domain/capture/captureMessages';
import type { HeadingRole } from '@/domain/capture/headingRoles';
import type { Capture } from '@/domain/capture/parseCapture';
import { formatCount } from '@/domain/text/formatCount';
import { spacing } from '@/theme';

import { PasteDestination } from './PasteDestination';
import { PasteHeadingRow } from './PasteHeadingRow';
import { PastePreviewRow, type PartActions } from './PastePreviewRow';

export interface PasteSheetProps extends PartActions {
  capture: Capture;
  /** The list in view. Null is Later. */
  viewedDate: LocalDate | null;
  /** The list that receives the tasks with no day. */
  listDate: LocalDate | null;
  onChooseList: (listDate: LocalDate | null) => void;
  onChooseRole: (headingId: string, role: HeadingRole) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function PasteSheet({
  capture,
  viewedDate,
  listDate,
  onChooseList,
  onChooseRole,
  onSubmit,
  onClose,
  ...partActions
}: PasteSheetProps): ReactElement {
  const { drafts, draftParts, headings } = capture;
  const countText = formatCount(drafts.length, 'task');
  useEffect(() => Keyboard.dismiss(), []);

  function renderDraft(index: number): ReactElement {
    const startingHeadings = headings.filter(({ startIndex }) => startIndex === index);
    return (
      <>
        {startingHeadings.map((heading) => (
          <PasteHeadingRow key={heading.id} heading={heading} onChooseRole={onChooseRole} />
        ))}
        <PastePreviewRow
          draft={drafts[index]!}
          parts={draftParts[index] ?? []}
          listDate={listDate}
          isAfterSection={
            startingHeadings.length === 0 && headings.some(({ endIndex }) => endIndex === index)
          }
          {...partActions}
        />
      </>
    );
  }

  return (
    <Sheet
      title={countText}
      subtitle={describeDraftTotals(drafts)}
      onClose={onClose}
      hasOwnScrollView
      footer={<Button label={`Add ${countText}`} onPress={onSubmit} />}
    >
      <FlatList
        data={drafts}
        keyExtractor={(draft, index) => String(index)}
        renderItem={({ index }) => renderDraft(index)}
        ListHeaderComponent={
          <PasteDestination
            drafts={drafts}
            viewedDate={viewedDate}
            listDate={listDate}
            onChooseList={onChooseList}
          />
        }
        initialNumToRender={14}
        // In viewport heights. The default of 21 mounts about 150 rows of a long paste.
        windowSize={5}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.gutter },
});
