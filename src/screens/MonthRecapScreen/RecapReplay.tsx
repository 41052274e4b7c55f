import { createPicture, SkiaPictureView } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/domain/dates/formatting';
import type { MonthRecap } from '@/domain/habits/MonthRecap';
import { listRecapFigures } from '@/domain/habits/recapFigures';
import { formatCount } from '@/domain/text/formatCount';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii } from '@/theme';

import { drawPoster } from './poster/drawPoster';
import { POSTER_HEIGHT, POSTER_WIDTH, type PosterAssets } from './poster/PosterContext';
import { useReplayProgress } from './useReplayProgress';

interface RecapReplayProps {
  recap: MonthRecap;
  assets: PosterAssets;
  width: number;
}

function describeRecap(recap: MonthRecap): string {
  const figures = listRecapFigures(recap, recap.elapsedDayCount).map(
    ({ value, label }) => `${value} ${label}`,
  );
  const details = [formatCount(recap.habits.length, 'habit'), ...figures];
  return `${formatDate(recap.monthStart, 'MMMM yyyy')}: ${details.join(', ')}`;
}

/** Plays the poster once after mounting. */
export function RecapReplay({ recap, assets, width }: RecapReplayProps): ReactElement {
  const styles = useStyles();
  const progress = useReplayProgress(recap.elapsedDayCount);
  const description = useMemo(() => describeRecap(recap), [recap]);
  const picture = useMemo(
    () => createPicture((canvas) => drawPoster({ ...assets, canvas, progress }, recap, width)),
    [recap, assets, progress, width],
  );
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={description}
      aria-busy={progress < recap.elapsedDayCount}
      style={styles.poster}
    >
      {/* Canvas would allocate a recorder of 5 MB for each frame. */}
      <SkiaPictureView picture={picture} style={{ width, height: (width * POSTER_HEIGHT) / POSTER_WIDTH }} />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  poster: { overflow: 'hidden', borderRadius: radii.lg, boxShadow: `0 6px 18px ${colors.shadow}` },
}));
