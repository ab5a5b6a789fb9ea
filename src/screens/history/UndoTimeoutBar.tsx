import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { UNDO_TIMEOUT_MS } from '../../context';
import { colors } from '../../theme';

/** Shrinks over `UNDO_TIMEOUT_MS` from mount. */
export function UndoTimeoutBar(): ReactElement {
  const remainingFraction = useSharedValue(1);
  const widthStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.value }] }));
  useEffect(() => {
    remainingFraction.value = withTiming(0, { duration: UNDO_TIMEOUT_MS, easing: Easing.linear });
  }, [remainingFraction]);
  return <Animated.View style={[styles.bar, widthStyle]} />;
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.mint,
    bottom: 0,
    height: 3,
    left: 0,
    position: 'absolute',
    right: 0,
    transformOrigin: 'left',
  },
});
