import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme';
import { Glow } from './Glow';

const GLOW_HEIGHT = 320;

interface TabScreenProps {
  children: ReactNode;
}

/** The background of a tab. The tab bar covers the bottom safe-area inset. */
export function TabScreen({ children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.glow}>
        <Glow color={colors.mint} opacity={0.24} center={{ x: 0.14, y: 0.14 }} radius={260} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
  glow: { height: GLOW_HEIGHT, left: 0, position: 'absolute', right: 0, top: 0 },
});
