import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../theme';
import { useLayoutSize } from './useLayoutSize';
import { WindowClassContext } from './useWindowClass';

interface WindowClassProviderProps {
  children: ReactNode;
}

/** Measures the root view, since on iOS `useWindowDimensions` misses a programmatic rotation. */
export function WindowClassProvider({ children }: WindowClassProviderProps): ReactElement {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const isLandscape = width > height;
  const isCompact = width > 0 && Math.min(width, height) < sizes.compactBreakpoint;
  const windowClass = useMemo(() => ({ isCompact, isLandscape }), [isCompact, isLandscape]);
  return (
    <View testID="window" style={styles.window} onLayout={handleLayout}>
      <WindowClassContext value={windowClass}>{children}</WindowClassContext>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});
