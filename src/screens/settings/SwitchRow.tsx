import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, durations, radii, spacing } from '../../theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color={colors.mutedText}>
          {description}
        </AppText>
      </View>
      <View style={[styles.track, value && styles.enabledTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  track: {
    backgroundColor: colors.strongBorder,
    borderRadius: radii.pill,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  enabledTrack: { backgroundColor: colors.mint },
  thumb: {
    backgroundColor: colors.text,
    borderRadius: radii.pill,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
});
