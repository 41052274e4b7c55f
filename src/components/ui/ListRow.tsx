import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, spacing, type ToneName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

const MIN_TEXT_WIDTH = 80;

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** For a row that is one of several choices. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // With large text a wide control moves under the title, which would otherwise break inside a word.
  const isWrapping = !onPress && fontScale > COMPACT_FONT_SCALE_LIMIT;
  const content = (
    <>
      {icon && <IconBadge name={icon} tone={tone} />}
      <View style={[styles.text, isWrapping && { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <Typography variant="bodyStrong">{title}</Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" tone="secondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {value !== undefined && (
        <Typography variant="callout" tone="secondary" style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="secondary" />)}
    </>
  );
  if (!onPress) return <View style={[styles.row, isWrapping && styles.wrappingRow]}>{content}</View>;
  return (
    <PressableArea
      accessibilityLabel={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={subtitle}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  text: { flex: 1 },
  value: { maxWidth: '38%', textAlign: 'right' },
});
