import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenFooter,
  SkeletonRows,
  StackHeader,
} from '@/components/ui';
import { formatDate } from '@/domain/dates/formatting';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { POSTER_HEIGHT, POSTER_WIDTH, type PosterAssets } from './poster/PosterContext';
import { RecapCapture } from './RecapCapture';
import { RecapReplay } from './RecapReplay';
import { loadPosterAssets } from './poster/loadPosterAssets';
import { useMonthRecap } from './useMonthRecap';
import { useShareRecap } from './useShareRecap';

function usePosterAssetsQuery(): UseQueryResult<PosterAssets> {
  return useQuery({
    queryKey: ['posterAssets'],
    queryFn: loadPosterAssets,
    networkMode: 'always',
    staleTime: Infinity,
    // The result holds native Skia objects, which cannot be compared or copied.
    structuralSharing: false,
    retry: false,
  });
}

export function MonthRecapScreen({ route }: RootScreenProps<'MonthRecap'>): ReactElement {
  const { monthStart } = route.params;
  const recap = useMonthRecap(monthStart);
  const isMotionReduced = useReducedMotion();
  const { state, startSharing, shareView, reportFailure } = useShareRecap(
    `Tidebox ${formatDate(monthStart, 'MMMM yyyy')}`,
  );
  const { data: assets, isError, refetch } = usePosterAssetsQuery();
  const [replayCount, setReplayCount] = useState(0);
  const [posterWidth, setPosterWidth] = useState(POSTER_WIDTH);

  function fitPoster({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setPosterWidth(Math.floor(Math.min(layout.width, (layout.height * POSTER_WIDTH) / POSTER_HEIGHT)));
  }

  function renderPoster(): ReactElement {
    if (isError) {
      return (
        <EmptyState icon="image-outline" title="The recap couldn’t be drawn" message="Your ticks are safe.">
          <Button label="Try again" variant="tinted" onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    if (!recap || !assets) {
      return (
        <View style={{ width: posterWidth }}>
          <SkeletonRows rowCount={1} rowHeight={(posterWidth * POSTER_HEIGHT) / POSTER_WIDTH} />
        </View>
      );
    }
    return <RecapReplay key={replayCount} recap={recap} assets={assets} width={posterWidth} />;
  }

  return (
    <View style={styles.root}>
      {/* It must be drawn to be captured, so it lies behind the opaque screen. */}
      {state.status === 'sharing' && (
        <RecapCapture imageUri={state.imageUri} onReady={shareView} onError={reportFailure} />
      )}
      <Screen>
        <StackHeader title={`${formatDate(monthStart, 'MMMM')} recap`} backButton="close">
          {recap && assets && !isMotionReduced && (
            <IconButton
              icon="refresh"
              accessibilityLabel="Replay again"
              onPress={() => setReplayCount(replayCount + 1)}
            />
          )}
        </StackHeader>
        <View onLayout={fitPoster} style={styles.posterArea}>
          {renderPoster()}
        </View>
        <ScreenFooter>
          {state.status === 'failed' && (
            <Banner icon="alert-circle" tone="danger" message="The image couldn’t be shared. Try again." />
          )}
          <Button
            label="Share image"
            icon="share-outline"
            isDisabled={!recap || !assets}
            isLoading={state.status === 'sharing'}
            onPress={() => recap && assets && startSharing(recap, assets)}
          />
        </ScreenFooter>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  posterArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
  },
});
