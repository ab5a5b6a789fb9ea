import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useLayoutSize } from '../../../components/useLayoutSize';
import { colors } from '../../../theme';
import type { Attempt, Rectangle } from '../../../types';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import { layOutDepthChart } from './depthChartLayout';

const PLOT_HEIGHT = 92;
/** The row above the bars in which a dot marks each failed attempt. */
const MARKER_ROW_HEIGHT = 10;
const MIN_ROUNDED_BAR_WIDTH = 4;

interface DepthChartProps {
  attempts: readonly Attempt[];
}

/** Returns one path for all `bars`, so that adjacent bars have no antialiasing seam. */
function createBarsPath(bars: readonly Rectangle[]): string {
  return bars
    .map(({ x, width, height }) => {
      const radius = width < MIN_ROUNDED_BAR_WIDTH ? 0 : Math.min(width / 2, height, 5);
      const arc = `a${radius} ${radius} 0 0 1`;
      return `M${x} 0h${width}V${height - radius}${arc} ${-radius} ${radius}H${
        x + radius
      }${arc} ${-radius} ${-radius}Z`;
    })
    .join('');
}

export function DepthChart({ attempts }: DepthChartProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const { countedBars, failedBars, requiredY } = layOutDepthChart(attempts, {
    width,
    height: PLOT_HEIGHT,
  });
  const deepCount = attempts.filter(attempt => attempt.peakDepthPct >= 100).length;
  const description = `${formatInteger(deepCount)} of ${formatCount(
    attempts.length,
    'attempt',
  )} reached the required depth`;
  const requiredLine = { x1: 0, x2: width, y1: requiredY, y2: requiredY };

  return (
    <View accessible role="img" aria-label={description} onLayout={handleLayout}>
      <Svg width={width} height={MARKER_ROW_HEIGHT + PLOT_HEIGHT}>
        {failedBars.map((bar, index) => (
          <Circle key={index} cx={bar.x + bar.width / 2} cy={3} r={2.5} fill={colors.amber} />
        ))}
        <G transform={`translate(0 ${MARKER_ROW_HEIGHT})`}>
          <Path d={createBarsPath(countedBars)} fill={colors.mint} />
          <Path d={createBarsPath(failedBars)} fill={colors.amber} />
          <Line {...requiredLine} stroke={colors.surface} strokeWidth={2.5} />
          <Line {...requiredLine} stroke={colors.text} strokeWidth={1.2} strokeDasharray={[4, 3]} />
        </G>
      </Svg>
    </View>
  );
}
