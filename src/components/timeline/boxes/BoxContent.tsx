import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconBadge, Typography, type IconName } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing, type ToneName } from '@/theme';

import { TIMELINE_TEXT_PROPS } from '../timelineTextProps';
import { useTimelineMetrics } from '../useTimelineMetrics';

/** The height of a 30-minute box, which holds a title and a detail line. */
export const BOX_ROW_HEIGHT = 44;
export const BOX_PADDING = spacing.sm + 2;
export const BADGE_SIZE = 32;

const MAX_CENTERED_HEIGHT = 64;
const TALL_BOX_HEIGHT = 88;
const MIN_BADGE_WIDTH = 190;
/** A narrower box has only its title. */
const MIN_DETAIL_WIDTH = 72;

interface BoxContentProps {
  title: string;
  detail: string;
  /** Follows `detail`, after a repeat icon. */
  repeatNote?: string;
  icon: IconName;
  tone: ToneName;
  width: number;
  height: number;
  isPriority?: boolean;
  /** Marks a task that has another version, after a sync conflict. */
  hasOtherVersions?: boolean;
  isChecked?: boolean;
  isMuted?: boolean;
  isBadgeTinted?: boolean;
  /** Keeps the title to one line, so that the now line passes under the text. */
  hasNowLine?: boolean;
  /** Reserves width for a control at the right edge. */
  hasTrailingControl?: boolean;
}

/** The height of the row that holds the text: a tall box keeps it at the top, and any other centres it. */
export function getRowHeight(boxHeight: number, scale: number): number {
  return boxHeight <= MAX_CENTERED_HEIGHT * scale ? boxHeight : BOX_ROW_HEIGHT * scale + BOX_PADDING;
}

/** The icon and text of any box. A box under 30 minutes has one line. */
export function BoxContent({
  title,
  detail,
  repeatNote,
  icon,
  tone,
  width,
  height,
  isPriority = false,
  hasOtherVersions = false,
  isChecked = false,
  isMuted = false,
  isBadgeTinted = isMuted,
  hasNowLine = false,
  hasTrailingControl = false,
}: BoxContentProps): ReactElement {
  const { scale } = useTimelineMetrics();
  const isWide = width >= MIN_BADGE_WIDTH * scale;
  const isSingleLine = height < (BOX_ROW_HEIGHT - spacing.sm) * scale;
  const titleLineCount = height >= TALL_BOX_HEIGHT * scale && !hasNowLine ? 2 : 1;
  const titleText = (
    <Typography
      {...TIMELINE_TEXT_PROPS}
      variant={isSingleLine || !isWide ? 'captionStrong' : 'calloutStrong'}
      tone={isChecked || isMuted ? 'secondary' : 'primary'}
      numberOfLines={titleLineCount}
      style={[styles.title, isChecked && styles.checkedTitle]}
    >
      {title}
    </Typography>
  );
  if (width < MIN_DETAIL_WIDTH * scale) {
    return <View style={[styles.narrowRow, { minHeight: getRowHeight(height, scale) }]}>{titleText}</View>;
  }

  const titleRow =
    isPriority || hasOtherVersions ? (
      <View style={styles.titleRow}>
        {titleText}
        {isPriority && <Icon name="star" size={13} tone="priority" />}
        {hasOtherVersions && <Icon name="git-compare-outline" size={13} tone="secondary" />}
      </View>
    ) : (
      titleText
    );

  if (isSingleLine) {
    return (
      <View style={[styles.row, { height }]}>
        {isWide && (
          <View style={styles.smallIcon}>
            <Icon name={isChecked ? 'checkmark-circle' : icon} size={14} tone={tone} />
          </View>
        )}
        <View style={styles.text}>{titleRow}</View>
        {isWide && (
          <Typography {...TIMELINE_TEXT_PROPS} variant="micro" tone="secondary" style={styles.inlineDetail}>
            {detail}
          </Typography>
        )}
      </View>
    );
  }
  return (
    <View
      style={[
        styles.row,
        { minHeight: getRowHeight(height, scale) },
        titleLineCount > 1 && styles.tallRow,
        hasTrailingControl && { paddingRight: MIN_TOUCH_SIZE },
      ]}
    >
      {isWide && (
        <IconBadge name={icon} tone={tone} variant={isBadgeTinted ? 'tinted' : 'solid'} size={BADGE_SIZE} />
      )}
      <View style={styles.text}>
        {titleRow}
        <Typography {...TIMELINE_TEXT_PROPS} variant="micro" tone="secondary">
          {detail}
          {repeatNote !== undefined && (
            <>
              {' · '}
              <Icon name="repeat" size={12} tone="secondary" /> {repeatNote}
            </>
          )}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: BOX_PADDING, paddingHorizontal: BOX_PADDING },
  narrowRow: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  tallRow: { paddingVertical: spacing.sm },
  smallIcon: { width: BADGE_SIZE, alignItems: 'center' },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1, alignSelf: 'flex-start' },
  checkedTitle: { textDecorationLine: 'line-through' },
  inlineDetail: { maxWidth: '45%' },
});
