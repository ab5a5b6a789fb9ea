import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, createTint, radii, spacing } from '../theme';
import { Glow, type GlowProps } from './Glow';

interface CardProps extends ViewProps {
  /** Tints the border and adds a glow, by default from the top right corner. */
  tint?: Partial<GlowProps> & { color: string };
}

export function Card({ tint, style, children, ...viewProps }: CardProps): ReactElement {
  const borderColor = tint ? createTint(tint.color).borderColor : colors.border;
  return (
    <View style={[styles.card, { borderColor }, style]} {...viewProps}>
      {tint && <Glow opacity={0.28} center={{ x: 0.9, y: 0.1 }} radius={240} {...tint} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
    padding: spacing.gutter,
  },
});
