import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { describeDraftLists } from '@/domain/capture/captureMessages';
import { isMultilineInsertion } from '@/domain/capture/inputEdits';
import { spacing } from '@/theme';

import { PasteSheet, type PasteSheetProps } from './PasteSheet';

interface PastePreviewProps extends Omit<PasteSheetProps, 'onClose'> {
  text: string;
  onClear: () => void;
}

/** Opens the preview sheet when a list arrives in `text`, and sums the list up above the input. */
export function PastePreview({
  text,
  onClear,
  onSubmit,
  ...sheetProps
}: PastePreviewProps): ReactElement | null {
  const { capture, listDate } = sheetProps;
  const today = useToday();
  const isScreenFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const [previousText, setPreviousText] = useState(text);
  if (text !== previousText) {
    setPreviousText(text);
    // The inputs of covered screens share the text.
    setIsOpen(isScreenFocused && capture.isList && isMultilineInsertion(previousText, text));
  }
  if (!capture.isList) return null;

  function closeAndSubmit(): void {
    setIsOpen(false);
    onSubmit();
  }

  return (
    <View>
      <View style={styles.summary}>
        <Typography variant="calloutStrong" aria-live="polite" numberOfLines={2} style={styles.text}>
          {describeDraftLists(capture.drafts, listDate, today)}
        </Typography>
        <Button
          label="Review"
          variant="text"
          size="small"
          style={styles.button}
          onPress={() => setIsOpen(true)}
        />
        <Button label="Clear" variant="text" size="small" style={styles.button} onPress={onClear} />
      </View>
      <Divider />
      {isOpen && <PasteSheet {...sheetProps} onSubmit={closeAndSubmit} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.xs },
  button: { paddingHorizontal: spacing.sm },
});
