import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PictogramFigure } from '../../../components/icons/PictogramFigure';
import { colors } from '../../../theme';
import { useSessionValue } from '../state/SessionContext';

const CORNERS_PATH =
  'M2 30V14A12 12 0 0 1 14 2H30M130 2H146A12 12 0 0 1 158 14V30' +
  'M158 130V146A12 12 0 0 1 146 158H130M30 158H14A12 12 0 0 1 2 146V130';

/** A viewfinder around the exercise's pictogram, shown while nobody is in frame. */
export function FramingGuide(): ReactElement {
  const exercise = useSessionValue(state => state.exercise);
  return (
    <View style={styles.guide} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 160 160">
        <Rect x={2} y={2} width={156} height={156} rx={12} fill={colors.page} fillOpacity={0.3} />
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.text}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
        <G transform="translate(20 20)">
          <PictogramFigure exercise={exercise} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { height: '82%', width: '72%' },
});
