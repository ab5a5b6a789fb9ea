import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { SeriesDay } from '../../stats';
import { colors, exerciseColors, spacing } from '../../theme';
import { EXERCISES, type ExerciseFilter } from '../../types';
import { formatInteger } from '../../utils/formatNumber';
import { EXERCISE_LABELS } from '../../utils/labels';

interface ChartLegendProps {
  /** The days whose totals are summed. */
  days: readonly SeriesDay[];
  filter: ExerciseFilter;
}

export function ChartLegend({ days, filter }: ChartLegendProps): ReactElement {
  const exercises = filter === 'all' ? EXERCISES : [filter];
  return (
    <View style={styles.legend}>
      {exercises.map(exercise => (
        <View key={exercise} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: exerciseColors[exercise] }]} />
          <AppText variant="tag" color={colors.dataText}>
            {EXERCISE_LABELS[exercise]}{' '}
            <AppText variant="tag">
              {formatInteger(days.reduce((sum, day) => sum + day.totals[exercise], 0))}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    rowGap: spacing.xs,
  },
  entry: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  swatch: { borderRadius: 2, height: 8, width: 8 },
});
