import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import type { SessionState } from '../../../counting/session';
import { applyOpacity, colors, fontFamilies, formColors, radii, spacing } from '../../../theme';
import { useSessionSharedValue } from '../state/SessionContext';

// A TextInput is the only core component whose text Reanimated can set without a render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

function selectDepthPercent(state: SessionState): number {
  return Math.floor(state.depthPct);
}

function selectFormColor(state: SessionState): string {
  return formColors[state.formStatus];
}

/** Hidden from the screen reader, which announces each rep and rejection instead. */
export function DepthBar(): ReactElement {
  const depthPercent = useSessionSharedValue(selectDepthPercent);
  const formColor = useSessionSharedValue(selectFormColor);
  const labelProps = useAnimatedProps(() => {
    const text = `${depthPercent.value}%`;
    return { text, defaultValue: text };
  });
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: formColor.value,
    transform: [{ translateY: `${100 - depthPercent.value}%` }],
  }));

  return (
    <View aria-hidden style={styles.container}>
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        animatedProps={labelProps}
        style={styles.percent}
      />
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <AppText variant="sectionLabel" maxFontSizeMultiplier={1} style={styles.caption}>
        Depth
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    backgroundColor: applyOpacity(colors.page, 0.72),
    borderRadius: radii.card,
    gap: spacing.sm,
    paddingVertical: 10,
    pointerEvents: 'none',
    width: 54,
  },
  percent: {
    color: colors.text,
    fontFamily: fontFamilies[800],
    fontSize: 15,
    fontVariant: ['tabular-nums'],
    height: 20,
    includeFontPadding: false,
    padding: 0,
    textAlign: 'center',
    width: '100%',
  },
  track: {
    backgroundColor: colors.strongBorder,
    borderRadius: 10,
    flex: 1,
    overflow: 'hidden',
    width: 20,
  },
  fill: { borderRadius: 10, flex: 1 },
  caption: { letterSpacing: 0.4 },
});
