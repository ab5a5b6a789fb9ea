import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { TrophyIcon } from '../../../components/icons';
import { ScaleIn } from '../../../components/ScaleIn';
import { useWindowClass } from '../../../components/useWindowClass';
import { applyOpacity, colors, radii, spacing } from '../../../theme';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import { EXERCISE_LABELS } from '../../../utils/labels';
import { useSessionValue } from '../state/SessionContext';
import { usePersonalBest } from '../state/usePersonalBest';

interface RepCountProps {
  fontSize: number;
}

export function RepCount({ fontSize }: RepCountProps): ReactElement {
  const { isLandscape } = useWindowClass();
  const reps = useSessionValue(state => state.reps);
  const exerciseLabel = EXERCISE_LABELS[useSessionValue(state => state.exercise)];
  const best = usePersonalBest();
  const hasPassedBest = best !== null && reps > best.reps;

  /** The landscape column is too narrow for the full text. */
  function describeBest(): string {
    if (!best) {
      return exerciseLabel;
    }
    const bestReps = formatInteger(best.reps);
    if (hasPassedBest) {
      return isLandscape ? 'New best' : `New best · was ${bestReps}`;
    }
    return isLandscape ? `Best ${bestReps}` : `${exerciseLabel} · best ${bestReps}`;
  }

  return (
    <View style={styles.container}>
      <ScaleIn accessible aria-label={formatCount(reps, 'rep')} initialScale={1.16} trigger={reps}>
        <FittedText variant="count" align="center" maxFontSize={fontSize}>
          {formatInteger(reps)}
        </FittedText>
      </ScaleIn>
      <View style={styles.caption}>
        {hasPassedBest && <TrophyIcon color={colors.gold} size={22} strokeWidth={2.4} />}
        <AppText
          variant="sheetTitle"
          align="center"
          color={hasPassedBest ? colors.gold : colors.text}
          style={styles.captionText}
        >
          {describeBest()}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  caption: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: applyOpacity(colors.page, 0.8),
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  captionText: { flexShrink: 1 },
});
