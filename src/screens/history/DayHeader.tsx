import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useToday } from '../../context';
import { colors, spacing } from '../../theme';
import { formatRelativeDay } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';

interface DayHeaderProps {
  date: Date;
  totalReps: number;
}

export function DayHeader({ date, totalReps }: DayHeaderProps): ReactElement {
  const day = formatRelativeDay(date, 'shortWeekdayDate', useToday());
  const total = formatCount(totalReps, 'rep');
  return (
    <View accessible role="heading" aria-label={`${day}: ${total}`} style={styles.header}>
      <AppText variant="sectionLabel" color={colors.mutedText} style={styles.day}>
        {day}
      </AppText>
      <View style={styles.separator} />
      <AppText variant="captionStrong" color={colors.dataText}>
        {total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
    paddingTop: 10,
  },
  day: { flexShrink: 1 },
  separator: { backgroundColor: colors.controlFill, flex: 1, height: 1 },
});
