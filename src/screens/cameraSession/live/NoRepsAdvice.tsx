import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LightbulbIcon, RestartIcon } from '../../../components/icons';
import { PillButton } from '../../../components/PillButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useWindowClass } from '../../../components/useWindowClass';
import { colors, spacing } from '../../../theme';
import type { Cue } from '../../../types';
import { useSessionController, useSessionValue } from '../state/SessionContext';

const ADVICE: Record<Cue, string> = {
  'Go lower': 'Go down until the bar turns green.',
  'Keep body straight': 'Keep your hips in line and your knees up.',
  'Step out wider': 'Jump your feet well past your shoulders.',
  'Raise arms higher': 'Lift both hands above your head.',
  'Lock out arms': 'Straighten your arms fully at the top.',
  'Stand tall': 'Stand all the way up after each squat.',
  'Feet together': 'Bring your feet back together each time.',
  'Arms down': 'Bring your hands back down each time.',
};

interface NoRepsAdviceProps {
  reason: Cue;
}

export function NoRepsAdvice({ reason }: NoRepsAdviceProps): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const { dispatch } = useSessionController();
  const canLowerStrictness = useSessionValue(state => state.strictness !== 'forgiving');
  useAnnouncement(`No reps yet. ${ADVICE[reason]}`);

  return (
    <Card
      tint={{ color: colors.amber, opacity: 0.14 }}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      {!isCompact && (
        <View style={styles.heading}>
          <LightbulbIcon color={colors.amber} size={16} strokeWidth={2.4} />
          <AppText variant="sectionLabel" color={colors.amber}>
            No reps yet
          </AppText>
        </View>
      )}
      <AppText variant={isCompact || isLandscape ? 'sheetTitle' : 'screenTitle'}>
        {ADVICE[reason]}
      </AppText>
      <View style={styles.offer}>
        {!isCompact && (
          <AppText variant="caption" color={colors.dataText} style={styles.offerText}>
            {canLowerStrictness ? 'Or lower the strictness.' : 'Or move the phone.'}
          </AppText>
        )}
        <PillButton
          label="Start over"
          leadingIcon={RestartIcon}
          onPress={() => dispatch({ type: 'restart' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: spacing.sm },
  compactCard: { gap: spacing.xs, padding: spacing.md },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  offer: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  offerText: { flexBasis: 90, flexGrow: 1 },
});
