import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PauseIcon } from '../../../components/icons';
import { useWindowClass } from '../../../components/useWindowClass';
import { findBlockingReason } from '../../../counting/session';
import { applyOpacity, colors, radii, spacing } from '../../../theme';
import { Countdown } from '../preview/Countdown';
import { useSessionValue } from '../state/SessionContext';
import { NoRepsAdvice } from './NoRepsAdvice';

/** The countdown, the advice or the pause notice, in that order of priority. */
export function LivePrompt(): ReactElement | null {
  const { isCompact } = useWindowClass();
  const isCountdown = useSessionValue(state => state.phase === 'countdown');
  const pauseReason = useSessionValue(state => state.pauseReason);
  const blockingReason = useSessionValue(state => findBlockingReason(state.reps, state.attempts));

  if (isCountdown) {
    return <Countdown size={isCompact ? 128 : 184} />;
  }
  if (blockingReason) {
    return <NoRepsAdvice reason={blockingReason} />;
  }
  if (!pauseReason) {
    return null;
  }
  return (
    <View style={styles.pauseNotice}>
      <PauseIcon color={colors.text} fill={colors.text} size={isCompact ? 48 : 80} />
      <AppText variant="bodyStrong" align="center">
        {pauseReason === 'auto'
          ? 'Get into position and counting resumes by itself.'
          : 'Tap Resume, then get back into position.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pauseNotice: {
    alignItems: 'center',
    backgroundColor: applyOpacity(colors.page, 0.92),
    borderRadius: radii.sheet,
    gap: spacing.sm,
    maxWidth: 240,
    padding: spacing.gutter,
  },
});
