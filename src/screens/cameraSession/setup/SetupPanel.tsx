import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useWindowClass } from '../../../components/useWindowClass';
import { describeFraming, type FramingHint } from '../../../counting/session';
import { colors, radii, spacing } from '../../../theme';
import type { Exercise } from '../../../types';
import { EXERCISE_LABELS } from '../../../utils/labels';
import { useSessionValue } from '../state/SessionContext';
import { BodyPartChecklist } from './BodyPartChecklist';
import { PlacementIllustration } from './PlacementIllustration';

const LOADING_HINT: FramingHint = {
  title: 'One moment',
  detail: 'Starting the camera and the counter',
};

const PLACEMENT_INSTRUCTIONS: Record<Exercise, string> = {
  pushup: 'Lean the phone on its long edge and set up side-on to it.',
  squat: 'Lean the phone upright and step back. Face any way you like.',
  jack: 'Lean the phone upright and face it. Leave room above your head.',
};

interface SetupPanelProps {
  isRunning: boolean;
}

/** The framing hint and the placement instructions, beside the camera image and never over it. */
export function SetupPanel({ isRunning }: SetupPanelProps): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const exercise = useSessionValue(state => state.exercise);
  const framing = useSessionValue(state => state.tracker.framing);
  const hasPoorVisibility = useSessionValue(state => state.tracker.hasPoorVisibility);

  const hint = isRunning ? describeFraming(framing, exercise, hasPoorVisibility) : LOADING_HINT;
  const isReady = isRunning && framing.status === 'ready';
  const titleSize = isCompact ? 36 : 46;
  useAnnouncement(`${hint.title}. ${hint.detail}`);

  return (
    <View style={[styles.panel, isLandscape ? styles.landscape : styles.portrait]}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <View>
          <AppText variant="sectionLabel" color={isReady ? colors.mint : colors.amber}>
            {EXERCISE_LABELS[exercise]} · {isReady ? 'Ready' : 'Getting ready'}
          </AppText>
          <View style={[styles.title, { height: titleSize * 1.3 }]}>
            <FittedText variant="cue" role="heading" maxFontSize={titleSize}>
              {hint.title}
            </FittedText>
          </View>
          <AppText
            variant={isCompact || isLandscape ? 'bodyStrong' : 'subtitle'}
            color={colors.dataText}
          >
            {hint.detail}
          </AppText>
        </View>
        <BodyPartChecklist exercise={exercise} missingParts={framing.missingParts} />
        <View style={styles.separator} />
        <View style={styles.placement}>
          <PlacementIllustration exercise={exercise} width={isCompact ? 96 : 124} />
          <AppText variant="caption" color={colors.dataText} style={styles.instructions}>
            {PLACEMENT_INSTRUCTIONS[exercise]}
            {!isCompact && ' Counting starts by itself.'}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.controlFill,
    borderRadius: radii.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  portrait: { marginHorizontal: spacing.md, maxHeight: '48%' },
  landscape: { minWidth: 264, width: '42%' },
  content: { flexGrow: 1, gap: spacing.md, justifyContent: 'center', padding: spacing.gutter },
  compactContent: { gap: spacing.sm, padding: spacing.md },
  title: { justifyContent: 'center' },
  separator: { backgroundColor: colors.controlFill, height: 1 },
  placement: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  instructions: { flex: 1 },
});
