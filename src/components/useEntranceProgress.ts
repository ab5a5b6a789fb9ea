import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/**
 * Returns a value that animates from 0 to 1 on mount and whenever `trigger` changes.
 * With reduced motion, Reanimated sets it to 1 immediately.
 */
export function useEntranceProgress(durationMs: number, trigger?: unknown): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = 0;
    progress.value = withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) });
  }, [progress, durationMs, trigger]);
  return progress;
}
