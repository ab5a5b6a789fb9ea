import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { TrophyIcon } from '../../components/icons';
import { Pictogram } from '../../components/icons/Pictogram';
import { SessionTags } from '../../components/SessionTags';
import { Tag } from '../../components/Tag';
import { useWindowClass } from '../../components/useWindowClass';
import { useToday } from '../../context';
import { colors, exerciseColors, spacing } from '../../theme';
import type { Session } from '../../types';
import { formatDate, formatRelativeDay } from '../../utils/formatDate';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { EXERCISE_LABELS } from '../../utils/labels';

interface SessionOverviewCardProps {
  session: Session;
  isBest: boolean;
}

export function SessionOverviewCard({ session, isBest }: SessionOverviewCardProps): ReactElement {
  const { isCompact } = useWindowClass();
  const today = useToday();
  const { exercise, reps } = session;
  const startedAt = new Date(session.startedAt);
  return (
    <Card tint={{ color: exerciseColors[exercise] }} style={styles.card}>
      <AppText variant="sectionLabel" color={colors.dataText}>
        {formatRelativeDay(startedAt, 'shortWeekdayDate', today)} · {formatDate(startedAt, 'time')}
      </AppText>
      <View style={styles.result}>
        <View
          accessible
          role="heading"
          aria-label={`${EXERCISE_LABELS[exercise]}: ${formatCount(reps, 'rep')}`}
          style={styles.count}
        >
          <FittedText variant="count" maxFontSize={76}>
            {formatInteger(reps)}
          </FittedText>
          <AppText variant="cardTitle">{EXERCISE_LABELS[exercise]}</AppText>
        </View>
        <Pictogram exercise={exercise} size={isCompact ? 84 : 124} />
      </View>
      <View style={styles.tags}>
        <SessionTags session={session} size="large" />
        {isBest && <Tag label="Best" icon={TrophyIcon} color={colors.gold} size="large" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.xs, padding: spacing.lg },
  result: { alignItems: 'center', flexDirection: 'row' },
  count: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
