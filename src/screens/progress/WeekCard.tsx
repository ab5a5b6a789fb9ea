import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ExerciseTile } from '../../components/ExerciseTile';
import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../components/icons';
import { useWindowClass } from '../../components/useWindowClass';
import { useStatistics, useToday } from '../../context';
import { getWeeklySeries } from '../../stats';
import { colors, spacing } from '../../theme';
import type { ExerciseFilter } from '../../types';
import { formatDate } from '../../utils/formatDate';
import { formatInteger, pluralizeNoun } from '../../utils/formatNumber';
import { ChartLegend } from './ChartLegend';
import { WeeklyChart } from './WeeklyChart';
import { describeComparison, describeEmptyWeek } from './weekText';

const TINT = { color: colors.slate, opacity: 0.34, radius: 420 };

interface WeekCardProps {
  filter: ExerciseFilter;
}

export function WeekCard({ filter }: WeekCardProps): ReactElement {
  const { isCompact } = useWindowClass();
  const today = useToday();
  const statistics = useStatistics();
  const [requestedPageOffset, setRequestedPageOffset] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const hasHistory = statistics.firstDay !== null;
  const pageOffset = hasHistory ? requestedPageOffset : 0;
  const series = getWeeklySeries(statistics, pageOffset, filter);
  const { days } = series;
  const selectedDay = selectedIndex === null ? null : days[selectedIndex];
  const lastDate = days[days.length - 1].date;
  const period = selectedDay
    ? formatDate(selectedDay.date, 'shortWeekdayDate', today)
    : `${formatDate(days[0].date, 'shortDate')} – ${formatDate(lastDate, 'shortDate', today)}`;
  const { totalReps } = selectedDay ?? series;

  function showPage(offset: number): void {
    setRequestedPageOffset(offset);
    setSelectedIndex(null);
  }

  return (
    <Card tint={TINT} style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.summary}>
          <AppText variant="sectionLabel" color={colors.dataText}>
            {period}
          </AppText>
          <View style={styles.total}>
            <AppText variant="largeNumber">{formatInteger(totalReps)}</AppText>
            <AppText variant="captionStrong" color={colors.dataText}>
              {pluralizeNoun(totalReps, 'rep')}
            </AppText>
          </View>
        </View>
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous week"
          isDisabled={!series.hasOlderPage}
          onPress={() => showPage(pageOffset + 1)}
        />
        <IconButton
          icon={ChevronRightIcon}
          label="Next week"
          isDisabled={pageOffset === 0}
          onPress={() => showPage(pageOffset - 1)}
        />
      </View>
      <AppText variant="captionStrong" color={colors.dataText} style={styles.comparison}>
        {selectedDay
          ? `of ${formatInteger(series.totalReps)} in these 7 days`
          : describeComparison(series, pageOffset)}
      </AppText>
      <View>
        <WeeklyChart
          key={`${pageOffset}/${filter}`}
          days={days}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        {series.totalReps === 0 && (
          <View style={styles.emptyMessage}>
            <ExerciseTile exercise={filter === 'all' ? 'squat' : filter} size={64} />
            <AppText variant="bodyStrong" align="center">
              {describeEmptyWeek(hasHistory, filter, pageOffset)}
            </AppText>
          </View>
        )}
      </View>
      <ChartLegend days={selectedDay ? [selectedDay] : days} filter={filter} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  // Extends into the gutter, so that each of the seven columns is a full touch target.
  compactCard: { marginHorizontal: -11, paddingHorizontal: 0 },
  header: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  summary: { flex: 1, paddingTop: spacing.xs },
  total: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.xs },
  comparison: { marginTop: -6, minHeight: 18, paddingHorizontal: spacing.md },
  emptyMessage: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    gap: spacing.md,
    justifyContent: 'center',
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'none',
  },
});
