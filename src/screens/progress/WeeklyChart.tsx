import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useEntranceProgress } from '../../components/useEntranceProgress';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useToday } from '../../context';
import type { SeriesDay } from '../../stats';
import { colors, durations, exerciseColors, opacities, radii, spacing } from '../../theme';
import { formatDate } from '../../utils/formatDate';
import { formatInteger } from '../../utils/formatNumber';
import { layOutWeeklyBars } from './weeklyBars';
import { describeDay } from './weekText';

const PLOT_HEIGHT = 136;
const TOTAL_LABEL_HEIGHT = 18;
const BAR_WIDTH_FRACTION = 0.56;

interface WeeklyChartProps {
  days: readonly SeriesDay[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

export function WeeklyChart({ days, selectedIndex, onSelect }: WeeklyChartProps): ReactElement {
  const today = useToday();
  const [{ width }, handleLayout] = useLayoutSize();
  const progress = useEntranceProgress(durations.slow);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.value }] }));

  const bars = layOutWeeklyBars(days, PLOT_HEIGHT);
  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const labelProps = { variant: 'tag', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

  return (
    <View style={styles.chart} onLayout={handleLayout}>
      {days.map((day, index) => {
        const isSelected = index === selectedIndex;
        const isToday = isSameDay(day.date, today);
        return (
          <Touchable
            key={index}
            aria-label={describeDay(day, today)}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? null : index)}
            style={[styles.column, isSelected && styles.selectedColumn]}
          >
            <View style={[styles.plotColumn, { paddingTop: bars[index].y }]}>
              <AppText {...labelProps} color={colors.dataText}>
                {day.totalReps > 0 ? formatInteger(day.totalReps) : '–'}
              </AppText>
            </View>
            <AppText {...labelProps} color={isToday || isSelected ? colors.text : colors.dataText}>
              {isToday ? 'Today' : formatDate(day.date, 'weekday')}
            </AppText>
          </Touchable>
        );
      })}
      <Animated.View aria-hidden style={[styles.bars, growthStyle]}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {bars.flatMap(({ segments }, index) =>
            segments.map(({ exercise, y, height }) => (
              <Rect
                key={`${index}/${exercise}`}
                x={(index + 0.5) * columnWidth - barWidth / 2}
                y={y}
                width={barWidth}
                height={height}
                rx={Math.min(4, height / 2)}
                fill={exerciseColors[exercise]}
                fillOpacity={
                  selectedIndex === null || selectedIndex === index ? 1 : opacities.disabled
                }
              />
            )),
          )}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: {
    alignItems: 'center',
    borderRadius: radii.segment,
    flex: 1,
    gap: 6,
    paddingBottom: spacing.xs,
  },
  selectedColumn: { backgroundColor: colors.controlFill },
  plotColumn: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderBottomColor: colors.strongBorder,
    borderBottomWidth: 1,
    height: TOTAL_LABEL_HEIGHT + PLOT_HEIGHT + 1,
  },
  bars: {
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    top: TOTAL_LABEL_HEIGHT,
    transformOrigin: 'bottom',
  },
});
