import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  accessibilityLabel?: string;
  leadingIcon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PillButton({
  label,
  accessibilityLabel = label,
  leadingIcon: LeadingIcon,
  trailingIcon: TrailingIcon,
  isDisabled = false,
  onPress,
}: PillButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={pillStyles.pill}
    >
      {LeadingIcon && <LeadingIcon color={colors.text} size={16} strokeWidth={2.4} />}
      <AppText variant="button" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon color={colors.text} size={16} strokeWidth={2.4} />}
    </Touchable>
  );
}

export const pillStyles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.strongBorder,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
});
