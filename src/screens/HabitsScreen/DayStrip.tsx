import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import type { DayState } from '@/domain/habits/monthBoard';
import type { Tone } from '@/theme';

const VIEW_BOX_WIDTH = 310;
const VIEW_BOX_HEIGHT = 21;
const CELL_GAP = 2.5;
/** Keeps the outline of a future day inside the view box. */
const OUTLINE_INSET = 0.5;

function createCapsulePath(x: number, width: number, height: number): string {
  const radius = width / 2;
  const top = (VIEW_BOX_HEIGHT - height) / 2 + radius;
  const side = height - width;
  return `M${x} ${top}a${radius} ${radius} 0 0 1 ${width} 0v${side}a${radius} ${radius} 0 0 1 ${-width} 0z`;
}

function createDayPath(state: DayState, index: number, dayCount: number): string {
  const pitch = VIEW_BOX_WIDTH / dayCount;
  const width = state === 'untracked' ? pitch / 3 : pitch - CELL_GAP;
  const height = state === 'untracked' ? width : VIEW_BOX_HEIGHT - 2 * OUTLINE_INSET;
  return createCapsulePath((index + 0.5) * pitch - width / 2, width, height);
}

/** One path for each state instead of one view for each day, which would be 620 views for 20 habits. */
export function DayStrip({ dayStates, tone }: { dayStates: readonly DayState[]; tone: Tone }): ReactElement {
  const colors = useColors();
  const getStatePath = (pathState: DayState): string =>
    dayStates
      .map((state, index) => (state === pathState ? createDayPath(state, index, dayStates.length) : ''))
      .join('');
  return (
    <View style={styles.strip}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Path d={getStatePath('checked')} fill={tone.base} />
        <Path d={getStatePath('unchecked')} fill={tone.tint} />
        <Path d={getStatePath('pending')} fill="none" stroke={tone.base} />
        <Path d={getStatePath('untracked')} fill={colors.track} />
        <Path d={getStatePath('future')} fill="none" stroke={colors.track} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT } });
