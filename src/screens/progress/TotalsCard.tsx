import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { RepTotals, Streak } from '../../stats';
import { colors, exerciseColors, spacing } from '../../theme';
import { EXERCISES } from '../../types';
import { formatCount, formatInteger, pluralizeNoun } from '../../utils/formatNumber';
import { EXERCISE_LABELS } from '../../utils/labels';

interface TotalsCardProps {
  streak: Streak;
  lifetimeTotals: RepTotals;
}

export function TotalsCard({ streak, lifetimeTotals }: TotalsCardProps): ReactElement {
  const streaks = [
    { label: 'Current streak', dayCount: streak.current, color: colors.coral },
    { label: 'Longest streak', dayCount: streak.longest, color: colors.text },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.streaks}>
        {streaks.map(({ label, dayCount, color }, index) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatCount(dayCount, 'day')}`}
            style={[styles.streak, index > 0 && styles.separator]}
          >
            <View style={styles.dayCount}>
              <AppText variant="largeNumber" color={color}>
                {formatInteger(dayCount)}
              </AppText>
              <AppText variant="captionStrong" color={colors.mutedText}>
                {pluralizeNoun(dayCount, 'day')}
              </AppText>
            </View>
            <AppText variant="sectionLabel" color={colors.mutedText} align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.totals}>
        {EXERCISES.map(exercise => (
          <View
            key={exercise}
            accessible
            aria-label={`Lifetime ${EXERCISE_LABELS[exercise]}: ${formatCount(
              lifetimeTotals[exercise],
              'rep',
            )}`}
            style={styles.total}
          >
            <AppText variant="smallNumber">{formatInteger(lifetimeTotals[exercise])}</AppText>
            <AppText variant="tag" color={exerciseColors[exercise]}>
              {EXERCISE_LABELS[exercise]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, padding: spacing.md },
  streaks: {
    borderBottomColor: colors.controlFill,
    borderBottomWidth: 1,
    flexDirection: 'row',
    paddingBottom: spacing.md,
  },
  streak: { flex: 1 },
  separator: { borderLeftColor: colors.controlFill, borderLeftWidth: 1 },
  dayCount: {
    alignItems: 'baseline',
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: 10 },
  total: { alignItems: 'center', flexGrow: 1, minWidth: '28%' },
});
