import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Typography } from '@/components/ui';
import { useHardwareBack } from '@/hooks/device/useHardwareBack';
import { spacing } from '@/theme';

import { TIMELINE_TEXT_PROPS } from './timelineTextProps';

interface ProposalBarProps {
  title: string;
  notes: readonly string[];
  acceptLabel: string;
  rejectLabel: string;
  canAccept: boolean;
  onAccept: () => void;
  onReject: () => void;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** Shown between the notes and the buttons. */
  children?: ReactNode;
}

/** Accepts or rejects the outlined timeboxes of AI arrange and of a shifted day. */
export function ProposalBar({
  title,
  notes,
  acceptLabel,
  rejectLabel,
  canAccept,
  onAccept,
  onReject,
  accessory,
  children,
}: ProposalBarProps): ReactElement {
  useHardwareBack(onReject);
  return (
    <Card isFloating style={styles.bar}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.text}>
          <Typography {...TIMELINE_TEXT_PROPS} variant="bodyStrong" numberOfLines={2}>
            {title}
          </Typography>
          {notes.map((note) => (
            <Typography
              {...TIMELINE_TEXT_PROPS}
              key={note}
              variant="caption"
              tone="secondary"
              numberOfLines={3}
            >
              {note}
            </Typography>
          ))}
        </View>
        {accessory}
      </View>
      {children}
      {canAccept ? (
        <View style={styles.actions}>
          <Button
            label={rejectLabel}
            variant="tinted"
            size="small"
            onPress={onReject}
            style={styles.action}
          />
          <Button label={acceptLabel} size="small" onPress={onAccept} style={styles.action} />
        </View>
      ) : (
        <Button label="OK" variant="tinted" size="small" onPress={onReject} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
