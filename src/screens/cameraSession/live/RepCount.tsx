import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { TrophyIcon } from '../../../components/icons';
import { ScaleIn } from '../../../components/ScaleIn';
import { colors, spacing } from '../../../theme';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import { EXERCISE_LABELS } from '../../../utils/labels';
import { useSessionValue } from '../state/SessionContext';
import { usePersonalBest } from '../state/usePersonalBest';

interface RepCountProps {
  fontSize: number;
}

export function RepCount({ fontSize }: RepCountProps): ReactElement {
  const reps = useSessionValue(state => state.reps);
  const exerciseLabel = EXERCISE_LABELS[useSessionValue(state => state.exercise)];
  const best = usePersonalBest();

  return (
    <View style={styles.container}>
      <ScaleIn accessible aria-label={formatCount(reps, 'rep')} initialScale={1.16} trigger={reps}>
        <FittedText variant="count" align="center" maxFontSize={fontSize}>
          {formatInteger(reps)}
        </FittedText>
      </ScaleIn>
      {best && reps > best.reps ? (
        <View style={styles.newBest}>
          <TrophyIcon color={colors.gold} size={22} strokeWidth={2.4} />
          <AppText variant="sheetTitle" color={colors.gold} style={styles.newBestText}>
            New best · was {formatInteger(best.reps)}
          </AppText>
        </View>
      ) : (
        <AppText variant="sheetTitle" align="center">
          {best ? `${exerciseLabel} · best\u00A0${formatInteger(best.reps)}` : exerciseLabel}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  newBest: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  newBestText: { flexShrink: 1 },
});
