import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Button, Divider, Typography } from '@/components/ui';
import type { Capture, SkippedHeading } from '@/domain/capture/parseCapture';
import { formatCount } from '@/domain/text/formatCount';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { spacing } from '@/theme';

import { PastePreviewRow } from './PastePreviewRow';

const MAX_LIST_HEIGHT = 240;

interface PastePreviewProps {
  capture: Capture;
  onTogglePart: (id: string) => void;
  onClear: () => void;
}

export function PastePreview({ capture, onTogglePart, onClear }: PastePreviewProps): ReactElement {
  const styles = useStyles();
  const { drafts, draftParts, skippedHeadings } = capture;
  const doneCount = drafts.filter((draft) => draft.isDone).length;

  function renderHeading({ id, text }: SkippedHeading): ReactElement {
    return (
      <View style={[styles.line, styles.heading]}>
        <Typography variant="caption" tone="secondary" numberOfLines={2} style={styles.text}>
          Skipping the heading “{text}”
        </Typography>
        <Button
          label="Keep"
          accessibilityLabel={`Keep ${text} as a task`}
          variant="text"
          size="small"
          onPress={() => onTogglePart(id)}
        />
      </View>
    );
  }

  return (
    <View style={styles.preview}>
      <View style={styles.line}>
        <Typography variant="bodyStrong" aria-live="polite" style={styles.text}>
          {formatCount(drafts.length, 'task')} to add{doneCount > 0 && ` · ${doneCount} done`}
        </Typography>
        <Button label="Clear" variant="text" size="small" onPress={onClear} />
      </View>
      <FlatList
        data={[...skippedHeadings, ...drafts]}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) =>
          'title' in item ? (
            <PastePreviewRow
              draft={item}
              parts={draftParts[index - skippedHeadings.length] ?? []}
              onTogglePart={onTogglePart}
            />
          ) : (
            renderHeading(item)
          )
        }
        keyboardShouldPersistTaps="always"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      <Divider />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  preview: { flexShrink: 1, overflow: 'hidden' },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  heading: { marginBottom: spacing.xs, backgroundColor: colors.surfaceSunken },
  text: { flex: 1 },
  list: { flexGrow: 0, maxHeight: MAX_LIST_HEIGHT },
  listContent: { paddingBottom: spacing.sm },
}));
