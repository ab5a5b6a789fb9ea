import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '../theme';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

const VARIANTS = {
  neutral: { color: colors.text, backgroundColor: colors.controlFill },
  primary: { color: colors.textOnAccent, backgroundColor: colors.mint },
  tinted: { color: colors.mint, backgroundColor: applyOpacity(colors.mint, 0.15) },
  /** For use over the camera image. */
  opaque: { color: colors.text, backgroundColor: colors.surface },
};

interface IconButtonProps {
  icon: IconComponent;
  /** The name that a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'neutral',
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, height: size, width: size }]}
    >
      <Icon color={color} size={20} strokeWidth={2.4} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
});
