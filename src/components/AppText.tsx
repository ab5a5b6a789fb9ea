import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors, getMaxFontScale, textStyles, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[variantStyle, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
