import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PauseIcon } from '../../../components/icons';
import { useWindowClass } from '../../../components/useWindowClass';
import { findBlockingReason, isCounting } from '../../../counting/session';
import { applyOpacity, colors, radii, spacing } from '../../../theme';
import { Countdown } from '../preview/Countdown';
import { useSessionValue } from '../state/SessionContext';
import { DepthBar } from './DepthBar';
import { NoRepsAdvice } from './NoRepsAdvice';

/** The content over the middle of the image: depth bar, advice, pause notice or countdown. */
export function LiveCenter(): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const isActive = useSessionValue(isCounting);
  const isCountdown = useSessionValue(state => state.phase === 'countdown');
  const pauseReason = useSessionValue(state => state.pauseReason);
  const blockingReason = useSessionValue(state => findBlockingReason(state.reps, state.attempts));

  function renderContent(): ReactElement | null {
    if (isCountdown) {
      return <Countdown size={isCompact ? 128 : 184} />;
    }
    if (blockingReason) {
      return <NoRepsAdvice reason={blockingReason} />;
    }
    if (pauseReason) {
      return (
        <View style={styles.pauseNotice}>
          <PauseIcon
            color={colors.text}
            fill={colors.text}
            size={isCompact || isLandscape ? 48 : 80}
          />
          <AppText variant="bodyStrong" align="center">
            {pauseReason === 'auto'
              ? 'Get into position and counting resumes by itself.'
              : 'Tap Resume, then get back into position.'}
          </AppText>
        </View>
      );
    }
    return null;
  }

  return (
    <View style={styles.row}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {renderContent()}
      </ScrollView>
      {isActive && (
        <View style={styles.depthColumn}>
          <DepthBar />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  content: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  depthColumn: { justifyContent: 'center' },
  pauseNotice: {
    alignItems: 'center',
    backgroundColor: applyOpacity(colors.page, 0.85),
    borderRadius: radii.sheet,
    gap: spacing.sm,
    maxWidth: 240,
    padding: spacing.gutter,
  },
});
