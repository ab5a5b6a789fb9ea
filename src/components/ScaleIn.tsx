import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { durations } from '../theme';
import { useEntranceProgress } from './useEntranceProgress';

interface ScaleInProps extends ViewProps {
  initialScale: number;
  /** The animation restarts when this value changes. */
  trigger?: unknown;
}

/** A view that animates from `initialScale` to its natural size. */
export function ScaleIn({
  initialScale,
  trigger,
  style,
  ...viewProps
}: ScaleInProps): ReactElement {
  const progress = useEntranceProgress(durations.standard, trigger);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.value, [0, 1], [initialScale, 1]) }],
  }));
  return <Animated.View style={[style, scaleStyle]} {...viewProps} />;
}
