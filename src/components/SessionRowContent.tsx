import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import type { Session } from '../types';
import { formatDate } from '../utils/formatDate';
import { formatDuration, formatInteger, pluralizeNoun } from '../utils/formatNumber';
import { EXERCISE_LABELS } from '../utils/labels';
import { AppText } from './AppText';
import { ExerciseTile } from './ExerciseTile';
import { TrophyIcon } from './icons';
import { SessionTags } from './SessionTags';
import { useWindowClass } from './useWindowClass';

interface SessionRowContentProps {
  session: Session;
  isBest: boolean;
}

export function SessionRowContent({ session, isBest }: SessionRowContentProps): ReactElement {
  const { durationSec, exercise, reps, startedAt } = session;
  const { isCompact } = useWindowClass();
  const time = formatDate(new Date(startedAt), 'time');
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <ExerciseTile exercise={exercise} size={isCompact ? 40 : 46} />
      <View style={styles.description}>
        <View style={styles.line}>
          <AppText variant="bodyStrong">{EXERCISE_LABELS[exercise]}</AppText>
          {isBest && <TrophyIcon color={colors.gold} size={14} strokeWidth={2.4} />}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color={colors.mutedText}>
            {durationSec === null ? time : `${time} · ${formatDuration(durationSec)}`}
          </AppText>
          <SessionTags session={session} />
        </View>
      </View>
      <View style={styles.count}>
        <AppText variant="number">{formatInteger(reps)}</AppText>
        <AppText variant="tag" color={colors.mutedText}>
          {pluralizeNoun(reps, 'rep')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  compactRow: { gap: spacing.sm, paddingHorizontal: 10 },
  description: { flex: 1, gap: spacing.xs },
  line: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  count: { alignItems: 'flex-end' },
});
