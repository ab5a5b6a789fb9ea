import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, fontFamilies, getMaxFontScale, radii, sizes, spacing } from '../theme';

const FONT_SIZE = 16;

interface TextFieldProps extends TextInputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

/** Returns the box of a form control. An error takes precedence over the active state. */
export function getFieldStyle(isActive: boolean, hasError: boolean): StyleProp<ViewStyle> {
  return [styles.field, isActive && styles.active, hasError && styles.invalid];
}

export function TextField({
  hasError = false,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[getFieldStyle(isFocused, hasError), containerStyle]}>
      {leading}
      <TextInput
        cursorColor={colors.mint}
        selectionColor={colors.mint}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)}
        placeholderTextColor={colors.mutedText}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.strongBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.md,
  },
  active: { borderColor: colors.mint },
  invalid: { borderColor: colors.redText },
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontFamily: fontFamilies[600],
    fontSize: FONT_SIZE,
    includeFontPadding: false,
    minWidth: 0,
    padding: 0,
  },
});
