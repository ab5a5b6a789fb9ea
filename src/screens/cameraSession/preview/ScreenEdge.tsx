import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SessionState } from '../../../counting/session';
import { applyOpacity, colors, durations, formColors } from '../../../theme';
import type { FormStatus } from '../../../types';
import { useSessionSharedValue } from '../state/SessionContext';

/** Approximates the display corners of phones with gesture navigation. */
const DISPLAY_CORNER_RADIUS = 46;
const FADE = { duration: durations.fast };

interface ScreenEdgeProps {
  isBestHighlighted: boolean;
}

function selectEdgeStatus({ phase, rejection, formStatus }: SessionState): FormStatus {
  if (phase === 'countdown') {
    return 'valid';
  }
  return rejection && formStatus === 'neutral' ? 'insufficient' : formStatus;
}

/** Outlines the screen in the color of the current rep. */
export function ScreenEdge({ isBestHighlighted }: ScreenEdgeProps): ReactElement {
  const borderRadius = useSafeAreaInsets().bottom > 0 ? DISPLAY_CORNER_RADIUS : 0;
  const status = useSessionSharedValue(selectEdgeStatus);
  const insufficientStyle = useAnimatedStyle(() => ({
    opacity: withTiming(status.value === 'insufficient' ? 1 : 0, FADE),
  }));
  const validStyle = useAnimatedStyle(() => ({
    opacity: withTiming(status.value === 'valid' ? 1 : 0, FADE),
  }));
  const bestStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isBestHighlighted ? 1 : 0, FADE),
  }));

  function createEdgeStyle(color: string, glowRadius: number): ViewStyle {
    return {
      borderColor: color,
      borderRadius,
      boxShadow: `inset 0 0 ${glowRadius}px ${applyOpacity(color, 0.55)}`,
    };
  }

  return (
    <>
      <Animated.View
        style={[styles.edge, createEdgeStyle(formColors.insufficient, 32), insufficientStyle]}
      />
      <Animated.View style={[styles.edge, createEdgeStyle(formColors.valid, 32), validStyle]} />
      <Animated.View style={[styles.edge, createEdgeStyle(colors.gold, 96), bestStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  edge: { ...StyleSheet.absoluteFillObject, borderWidth: 5, pointerEvents: 'none' },
});
