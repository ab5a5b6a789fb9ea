import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import { Glow } from './Glow';
import { useScreenPadding } from './useScreenPadding';

interface ScreenProps {
  glowColor?: string;
  children: ReactNode;
}

/** The background and safe area of a full-screen view. */
export function Screen({ glowColor, children }: ScreenProps): ReactElement {
  const padding = useScreenPadding();
  return (
    <View style={[styles.screen, padding]}>
      {glowColor && (
        <Glow color={glowColor} opacity={0.2} center={{ x: 0.5, y: 0.16 }} radius={320} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
});
