import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { Pictogram } from '../../components/icons/Pictogram';
import { Touchable } from '../../components/Touchable';
import { useWindowClass } from '../../components/useWindowClass';
import { useToday } from '../../context';
import { colors, radii } from '../../theme';
import type { Exercise, Session } from '../../types';
import { formatRelativeDay } from '../../utils/formatDate';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { EXERCISE_LABELS } from '../../utils/labels';

const TINT = { color: colors.gold, opacity: 0.16, center: { x: 0, y: 1 }, radius: 130 };

interface PersonalBestCardProps {
  exercise: Exercise;
  best: Session | null;
  onOpen: (sessionId: string) => void;
}

export function PersonalBestCard({ exercise, best, onOpen }: PersonalBestCardProps): ReactElement {
  const { isCompact } = useWindowClass();
  const today = useToday();
  const reps = best?.reps ?? 0;
  const day = best ? formatRelativeDay(new Date(best.startedAt), 'shortDate', today) : 'None yet';
  const description = `Best ${EXERCISE_LABELS[exercise]}: ${formatCount(reps, 'rep')}, ${day}`;

  const card = (
    <Card tint={best ? TINT : undefined} style={styles.card}>
      <View style={styles.result}>
        <View style={styles.fill}>
          <FittedText
            variant="count"
            maxFontSize={27}
            color={best ? colors.gold : colors.mutedText}
          >
            {formatInteger(reps)}
          </FittedText>
        </View>
        {!isCompact && <Pictogram exercise={exercise} size={32} />}
      </View>
      <AppText variant="tag" maxFontSizeMultiplier={1.3} style={styles.exercise}>
        {EXERCISE_LABELS[exercise]}
      </AppText>
      <AppText variant="tag" color={colors.dataText} maxFontSizeMultiplier={1.3}>
        {day}
      </AppText>
    </Card>
  );

  return best ? (
    <Touchable aria-label={description} onPress={() => onOpen(best.id)} style={styles.fill}>
      {card}
    </Touchable>
  ) : (
    <View accessible aria-label={description} style={styles.fill}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { borderRadius: radii.control, flexGrow: 1, gap: 2, padding: 10 },
  result: { alignItems: 'center', flexDirection: 'row', height: 32 },
  exercise: { flexGrow: 1, fontSize: 12 },
});
