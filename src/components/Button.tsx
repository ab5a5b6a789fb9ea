import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, createTint, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: colors.textOnAccent, backgroundColor: colors.mint },
  light: { color: colors.textOnAccent, backgroundColor: colors.text },
  secondary: {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.strongBorder,
  },
  destructive: { color: colors.redText, ...createTint(colors.red) },
  text: { color: colors.dataText },
  destructiveText: { color: colors.redText },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { color, ...variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, style]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && Icon && <Icon color={color} size={18} strokeWidth={2.4} />}
      <AppText variant="button" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: colors.transparent,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
