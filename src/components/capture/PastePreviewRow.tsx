import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Typography } from '@/components/ui';
import type { ParsedTaskDraft } from '@/domain/capture/parseCapture';
import type { ShorthandPart } from '@/domain/capture/shorthand';
import { spacing } from '@/theme';

import { ShorthandChips } from './ShorthandChips';

interface PastePreviewRowProps {
  draft: ParsedTaskDraft;
  parts: readonly ShorthandPart[];
  onTogglePart: (partId: string) => void;
}

export function PastePreviewRow({ draft, parts, onTogglePart }: PastePreviewRowProps): ReactElement {
  return (
    <View>
      <View
        accessible
        accessibilityLabel={draft.isDone ? `${draft.title}, done` : draft.title}
        style={styles.row}
      >
        <Icon
          name={draft.isDone ? 'checkmark-circle' : 'ellipse-outline'}
          tone={draft.isDone ? 'accent' : 'secondary'}
        />
        <View style={styles.text}>
          <Typography variant="calloutStrong" tone={draft.isDone ? 'secondary' : 'primary'} numberOfLines={1}>
            {draft.title}
          </Typography>
          {draft.notes !== undefined && (
            <Typography variant="micro" tone="secondary" numberOfLines={1}>
              Notes: {draft.notes}
            </Typography>
          )}
        </View>
      </View>
      {parts.length > 0 && (
        <View style={styles.chips}>
          <ShorthandChips parts={parts} onTogglePart={onTogglePart} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  text: { flex: 1 },
  chips: { marginLeft: spacing.xxl, marginTop: -spacing.xs },
});
