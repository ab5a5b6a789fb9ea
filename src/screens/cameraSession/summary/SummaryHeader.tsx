import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { IconButton } from '../../../components/IconButton';
import { MinusIcon, PlusIcon } from '../../../components/icons';
import { Pictogram } from '../../../components/icons/Pictogram';
import { useWindowClass } from '../../../components/useWindowClass';
import { colors, spacing } from '../../../theme';
import { MAX_REPS } from '../../../types';
import { formatCount, formatInteger, pluralizeNoun } from '../../../utils/formatNumber';
import { EXERCISE_LABELS, STRICTNESS_LABELS } from '../../../utils/labels';
import { useSessionController, useSessionValue } from '../state/SessionContext';

interface SummaryHeaderProps {
  reps: number;
}

/** The final count, with the buttons that correct it. */
export function SummaryHeader({ reps }: SummaryHeaderProps): ReactElement {
  const { isCompact } = useWindowClass();
  const { dispatch } = useSessionController();
  const exercise = useSessionValue(state => state.exercise);
  const strictness = useSessionValue(state => state.strictness);
  const countedReps = useSessionValue(state => state.reps);

  return (
    <View style={styles.header}>
      {!isCompact && <Pictogram exercise={exercise} size={76} />}
      <AppText variant="sectionLabel" color={colors.dataText} role="heading">
        {EXERCISE_LABELS[exercise]} · {STRICTNESS_LABELS[strictness]}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          label="One rep fewer"
          isDisabled={reps === 0}
          onPress={() => dispatch({ type: 'correctReps', reps: reps - 1 })}
        />
        <View accessible aria-label={formatCount(reps, 'rep')} style={styles.count}>
          <FittedText variant="count" align="center" maxFontSize={isCompact ? 96 : 120}>
            {formatInteger(reps)}
          </FittedText>
        </View>
        <IconButton
          icon={PlusIcon}
          label="One rep more"
          isDisabled={reps === MAX_REPS}
          onPress={() => dispatch({ type: 'correctReps', reps: reps + 1 })}
        />
      </View>
      <AppText variant="subtitle" color={colors.dataText} align="center">
        {reps === countedReps
          ? `full ${pluralizeNoun(reps, 'rep')}`
          : `edited · camera counted ${formatInteger(countedReps)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    paddingTop: spacing.gutter,
  },
  stepper: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: 300,
    width: '100%',
  },
  count: { flex: 1 },
});
