import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FlameIcon } from '../../components/icons';
import type { Streak } from '../../stats';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatInteger } from '../../utils/formatNumber';

const TINT = { color: colors.coral, opacity: 0.14, center: { x: 0, y: 0.5 } };

interface StreakBadgeProps {
  streak: Streak;
}

export function StreakBadge({ streak }: StreakBadgeProps): ReactElement {
  const { current, isTodayActive, recentDays } = streak;
  const title = current > 0 ? `${formatInteger(current)}-day streak` : 'Start your streak';
  const reminder = current > 0 && !isTodayActive ? 'Train today to extend it' : null;
  const activeDayCount = recentDays.filter(day => day.status === 'active').length;
  const description = [title, reminder, `Active on ${activeDayCount} of the last 7 days`];

  return (
    <Card
      accessible
      aria-label={description.filter(Boolean).join('. ')}
      tint={TINT}
      style={styles.badge}
    >
      <FlameIcon color={colors.coral} fill={isTodayActive ? colors.coral : 'none'} size={20} />
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        {reminder && (
          <AppText variant="caption" color={colors.coral}>
            {reminder}
          </AppText>
        )}
      </View>
      <View style={styles.days}>
        {recentDays.map(({ date, status }) => (
          <View key={date.getTime()} style={[styles.day, styles[status]]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: 28,
    flexDirection: 'row',
    gap: 10,
    marginTop: spacing.xs,
    minHeight: sizes.touchTarget + 2,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  days: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  day: { borderRadius: radii.pill, width: 6 },
  active: { backgroundColor: colors.coral, height: 20 },
  grace: { borderColor: colors.coral, borderWidth: 1.5, height: 13 },
  inactive: { backgroundColor: colors.strongBorder, height: 6 },
});
