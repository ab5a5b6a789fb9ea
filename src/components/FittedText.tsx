import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_LINE_HEIGHT_RATIO, textStyles } from '../theme';
import { AppText, type AppTextProps } from './AppText';
import { fitFontSize } from './fitFontSize';

/** The part of the font size above and below a digit that contains no ink. */
const DIGIT_MARGIN_RATIO = 0.16;

interface FittedTextProps extends AppTextProps {
  variant: 'count' | 'cue';
  maxFontSize: number;
  children: string;
}

/**
 * One line of display text that shrinks to the available width. Unlike `adjustsFontSizeToFit`,
 * it shrinks the line height too, so the text stays vertically centered on both platforms.
 */
export function FittedText({ maxFontSize, ...textProps }: FittedTextProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { children: text, variant } = textProps;
  const glyphsWidth = width - (textStyles[variant].letterSpacing ?? 0) * text.length;
  const fontSize = width > 0 ? fitFontSize(text, glyphsWidth, maxFontSize) : maxFontSize;
  const lineHeight = Math.ceil(fontSize * MIN_LINE_HEIGHT_RATIO);
  const marginVertical = /^\d+$/.test(text) ? -fontSize * DIGIT_MARGIN_RATIO : 0;
  return (
    <View style={styles.container} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <AppText numberOfLines={1} style={{ fontSize, lineHeight, marginVertical }} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', pointerEvents: 'none' },
});
