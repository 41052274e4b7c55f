import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { DraftBanner } from '@/components/drafts/DraftBanner';
import type { AutosavedText } from '@/components/drafts/useAutosavedText';
import { Chip, TextField } from '@/components/ui';
import { useShowToast } from '@/context/ToastContext';
import { listLinks } from '@/domain/text/listLinks';
import { spacing } from '@/theme';

/** The links are chips under the input, where a tap would only move the cursor. */
export function TaskNotes({ notes }: { notes: AutosavedText }): ReactElement {
  const showToast = useShowToast();
  const openLinkMutation = useMutation({
    mutationKey: ['openLink'],
    mutationFn: (url: string) => Linking.openURL(url),
    onError: () => showToast({ message: 'Couldn’t open that link.' }),
  });
  const links = listLinks(notes.inputProps.value);
  return (
    <View style={styles.notes}>
      <TextField
        {...notes.inputProps}
        label="Notes"
        isLabelHidden
        placeholder="Notes and links"
        multiline
        style={styles.input}
      />
      {notes.hasDraft && <DraftBanner onDiscard={notes.discardDraft} />}
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({ url, label }) => (
            <Chip
              key={url}
              icon="open-outline"
              label={label}
              accessibilityLabel={`Open ${label}`}
              onPress={() => openLinkMutation.mutate(url)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs, marginBottom: -spacing.sm },
  input: { minHeight: 72, maxHeight: 180 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
