import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/domain/dates/formatting';
import type { MonthRecap } from '@/domain/habits/MonthRecap';
import { sumRecapTotals } from '@/domain/habits/recapTotals';
import { formatCount } from '@/domain/text/formatCount';
import { createUseStyles } from '@/hooks/createUseStyles';
import { radii } from '@/theme';

import type { DrawText } from './poster/createTextDrawer';
import { drawPoster } from './poster/drawPoster';
import { POSTER_HEIGHT, POSTER_WIDTH } from './poster/PosterContext';
import { useReplayProgress } from './useReplayProgress';

interface RecapReplayProps {
  recap: MonthRecap;
  drawText: DrawText;
  width: number;
}

function describeRecap({ monthStart, habits, elapsedDayCount }: MonthRecap): string {
  const { checkedCount, longestStreak, perfectDayCount } = sumRecapTotals(habits, elapsedDayCount);
  const figures = [
    formatCount(habits.length, 'habit'),
    formatCount(checkedCount, 'tick'),
    `best run ${formatCount(longestStreak, 'day')}`,
    formatCount(perfectDayCount, 'perfect day'),
  ];
  return `${formatDate(monthStart, 'MMMM yyyy')}: ${figures.join(', ')}`;
}

/** Plays the poster once after mounting. */
export function RecapReplay({ recap, drawText, width }: RecapReplayProps): ReactElement {
  const styles = useStyles();
  const progress = useReplayProgress(recap.elapsedDayCount);
  const description = useMemo(() => describeRecap(recap), [recap]);
  const picture = useMemo(
    () => createPicture((canvas) => drawPoster({ canvas, drawText, progress }, recap, width)),
    [recap, drawText, progress, width],
  );
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={description}
      aria-busy={progress < recap.elapsedDayCount}
      style={styles.poster}
    >
      <Canvas style={{ width, height: (width * POSTER_HEIGHT) / POSTER_WIDTH }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  poster: { overflow: 'hidden', borderRadius: radii.lg, boxShadow: `0 6px 18px ${colors.shadow}` },
}));
