import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, TextInput, useWindowDimensions, View } from 'react-native';

import { OverlapSheet } from '@/components/timeline/sheets/OverlapSheet';
import { Button, Card, FieldError, getInputDirectionStyle, IconButton, Typography } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { describeLimitError } from '@/domain/capture/captureMessages';
import { summarizeConflicts } from '@/domain/capture/draftSchedule';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useInputColors } from '@/hooks/layout/useInputColors';
import { useIsShortForText } from '@/hooks/layout/useIsShortForText';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing, textStyles } from '@/theme';

import { PastePreview } from './paste/PastePreview';
import { ShorthandChips } from './ShorthandChips';
import { useCapture } from './useCapture';

const MAX_VISIBLE_LINE_COUNT = 3;
const PASTE_VISIBLE_LINE_COUNT = 2;
const INPUT_PADDING = (MIN_TOUCH_SIZE - textStyles.body.lineHeight) / 2;

interface CaptureInputProps {
  /** The list that receives a line with no day. Null is Later. */
  listDate: LocalDate | null;
  placeholder: string;
  autoFocus: boolean;
  onFocus?: () => void;
  onAdded: () => void;
}

/** Owns the draft, so that a keystroke re-renders nothing outside it. */
export function CaptureInput({
  listDate,
  placeholder,
  autoFocus,
  onFocus,
  onAdded,
}: CaptureInputProps): ReactElement {
  const styles = useStyles();
  const inputColors = useInputColors();
  const { fontScale } = useWindowDimensions();
  const isShortForText = useIsShortForText();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const {
    text,
    capture,
    hint,
    conflicts,
    listDate: chosenDate,
    ...actions
  } = useCapture({ viewedDate: listDate, onAdded });

  const { drafts, draftParts, isList, limitError } = capture;
  const parts = isList ? [] : (draftParts[0] ?? []);
  const hasRoomForHint = isFocused || !isShortForText;
  const isHintVisible = hint !== null && hasRoomForHint && !isList && !limitError && parts.length === 0;
  const visibleLineCount = drafts.length > 1 ? PASTE_VISIBLE_LINE_COUNT : MAX_VISIBLE_LINE_COUNT;
  const maxHeight = visibleLineCount * textStyles.body.lineHeight * fontScale + 2 * INPUT_PADDING;

  // OverlapSheet blurs the input, so the cleanup restores the focus when the sheet closes.
  const hasConflicts = conflicts.length > 0;
  useEffect(() => {
    const input = inputRef.current;
    return hasConflicts ? () => input?.focus() : undefined;
  }, [hasConflicts]);

  function togglePart(id: string): void {
    actions.togglePart(id);
    if (!isList) inputRef.current?.focus();
  }

  return (
    <Card isFloating style={[styles.card, isFocused && styles.focusedCard, limitError && styles.refusedCard]}>
      <PastePreview
        text={text}
        capture={capture}
        viewedDate={listDate}
        listDate={chosenDate}
        onChooseList={actions.chooseList}
        onChooseRole={actions.chooseHeadingRole}
        onTogglePart={togglePart}
        onSubmit={actions.submitText}
        onClear={actions.clearText}
      />
      {limitError && (
        <View style={styles.limitError}>
          <FieldError message={describeLimitError(limitError)} style={styles.refusalText} />
          <Button label="Clear" variant="text" size="small" onPress={actions.clearText} />
        </View>
      )}
      <View style={styles.inputRow}>
        <TextInput
          ref={inputRef}
          accessibilityLabel="Add a task"
          placeholder={placeholder}
          // A single-line input would flatten the line breaks of a pasted list.
          multiline
          submitBehavior="submit"
          returnKeyType="next"
          autoFocus={autoFocus}
          value={text}
          onChangeText={actions.changeText}
          onSubmitEditing={actions.submitText}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => setIsFocused(false)}
          {...inputColors}
          style={[styles.input, getInputDirectionStyle(text), { maxHeight }]}
        />
        <IconButton
          icon="arrow-up"
          variant="solid"
          accessibilityLabel={isList ? 'Add the list' : 'Add task'}
          isDisabled={drafts.length === 0}
          onPress={() => {
            inputRef.current?.focus();
            actions.submitText();
          }}
        />
      </View>
      {parts.length > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="always"
          persistentScrollbar
          style={[styles.chips, isShortForText && styles.shortChips]}
        >
          <ShorthandChips parts={parts} onTogglePart={togglePart} />
        </ScrollView>
      )}
      {isHintVisible && (
        <Typography
          variant="micro"
          tone="secondary"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.hint}
        >
          {hint}
        </Typography>
      )}
      {hasConflicts && (
        <OverlapSheet
          {...summarizeConflicts(conflicts)}
          cancelLabel="Add without a timebox"
          onConfirm={actions.addTasksWithOverlap}
          onCancel={actions.addTasksWithoutConflictingTimes}
          onClose={actions.dismissConflicts}
        />
      )}
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { flexShrink: 1, padding: 0, borderWidth: 2, borderRadius: radii.xl },
  focusedCard: { borderColor: colors.accent.base },
  refusedCard: { borderColor: colors.danger.base },
  limitError: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm, paddingLeft: spacing.lg },
  refusalText: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, padding: spacing.xs },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    paddingLeft: spacing.md,
    color: colors.text,
    textAlignVertical: 'top',
  },
  chips: { flexGrow: 0, marginTop: -spacing.xs, marginBottom: spacing.xs },
  // The half row shows that there are more.
  shortChips: { maxHeight: 2.5 * MIN_TOUCH_SIZE },
  hint: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm + 2 },
}));
