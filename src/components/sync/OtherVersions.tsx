import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, Icon, Typography } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import { MAX_NOTES_LENGTH, MAX_REFLECTION_LENGTH } from '@/contracts/limits';
import type { OtherVersion } from '@/contracts/textVersions';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import {
  discardOtherVersion,
  getFieldText,
  keepOtherVersion,
  type TextOwner,
} from '@/repositories/otherVersions';
import type { LaunchReader } from '@/storage/records/RecordStore';
import { radii, spacing } from '@/theme';

/** Only these fields hold paragraphs, so only their versions can be joined. */
const MAX_JOINED_LENGTHS: Partial<Record<string, number>> = {
  notes: MAX_NOTES_LENGTH,
  retroWell: MAX_REFLECTION_LENGTH,
  retroImprove: MAX_REFLECTION_LENGTH,
  retroNote: MAX_REFLECTION_LENGTH,
};

interface OtherVersionsProps extends TextOwner {
  /** One of the type's `textFields`. A list field covers the titles of its items. */
  field: string;
  /** What the editor shows, if it can differ from the stored text. */
  editorText?: string;
  /** Called after the stored text has changed, for an editor that holds its own copy. */
  onTextChange?: (text: string) => void;
  cardStyle?: StyleProp<ViewStyle>;
}

interface OtherVersionCardProps extends Pick<OtherVersionsProps, 'onTextChange' | 'cardStyle'> {
  owner: TextOwner;
  version: OtherVersion;
  currentText: string;
}

function getExplanation({ field }: OtherVersion, currentText: string): string {
  if (['title', 'name', 'label'].includes(field))
    return `Two edits crossed, and this ${field} was set aside.`;
  if (field === 'steps') return 'Two edits crossed, and these steps were set aside. Copy any that you need.';
  if (!field.includes('.')) return 'Two edits crossed, and this one was set aside.';
  return currentText
    ? `Two edits crossed on the step “${currentText}”.`
    : 'This step was renamed as it was removed.';
}

function OtherVersionCard({
  owner,
  version,
  currentText,
  onTextChange,
  cardStyle,
}: OtherVersionCardProps): ReactElement {
  const styles = useStyles();
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const joinedText = `${currentText.trimEnd()}\n\n${version.text}`;
  const canJoin = currentText.trim() !== '' && joinedText.length <= (MAX_JOINED_LENGTHS[version.field] ?? 0);
  // A whole list of steps is kept only as text.
  const canUse = version.field !== 'steps';

  function keepText(text: string, message: string): void {
    const undo = keepOtherVersion(context, owner, version, { text, seenText: currentText });
    onTextChange?.(text);
    showUndoToast(message, () => {
      undo();
      onTextChange?.(currentText);
    });
  }

  return (
    <View style={[styles.card, cardStyle]}>
      <View style={styles.header}>
        <Icon name="git-compare-outline" size={20} tone="event" />
        <View style={styles.heading}>
          <Typography variant="calloutStrong" tone="event" role="heading">
            Other version
          </Typography>
          <Typography variant="caption" tone="secondary">
            {getExplanation(version, currentText)}
          </Typography>
        </View>
      </View>
      <View style={styles.quote}>
        <Typography selectable>{version.text}</Typography>
      </View>
      <View style={styles.actions}>
        {canJoin && (
          <Button
            label="Keep both"
            size="small"
            tone="event"
            style={styles.action}
            onPress={() => keepText(joinedText, 'Kept both versions')}
          />
        )}
        {canUse && (
          <Button
            label="Use this"
            size="small"
            tone="event"
            variant={canJoin ? 'surface' : 'solid'}
            style={styles.action}
            onPress={() => keepText(version.text, 'Switched to the other version')}
          />
        )}
        <Button
          label="Discard"
          size="small"
          tone="event"
          variant="text"
          style={styles.action}
          onPress={() =>
            showUndoToast('Other version discarded', discardOtherVersion(context, owner, version))
          }
        />
      </View>
    </View>
  );
}

/** Offers the text that a write of `field` replaced unseen. Put it under that field; it is usually empty. */
export function OtherVersions({
  type,
  id,
  field,
  editorText,
  onTextChange,
  cardStyle,
}: OtherVersionsProps): ReactElement {
  const owner = { type, id };
  const offers = useRecords(
    useDeepSelector((records: LaunchReader) =>
      records
        .listOtherVersions(type, id)
        .filter((version) => version.field.split('.')[0] === field)
        .map((version) => ({ version, storedText: getFieldText(records, owner, version.field) })),
    ),
  );
  return (
    <>
      {offers.map(({ version, storedText }) => (
        <OtherVersionCard
          key={`${version.field}:${version.text}`}
          owner={owner}
          version={version}
          currentText={editorText ?? storedText}
          onTextChange={onTextChange}
          cardStyle={cardStyle}
        />
      ))}
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.event.tint },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  heading: { flex: 1 },
  quote: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
