import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option extends string> {
  /** The name of the group that a screen reader announces. */
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  value: Option;
  onChange: (value: Option) => void;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: SegmentedControlProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText
            variant="chip"
            align="center"
            color={option === value ? colors.text : colors.mutedText}
          >
            {optionLabels[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.page,
    borderColor: colors.controlFill,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs - 1,
  },
  segment: {
    borderColor: colors.transparent,
    borderRadius: radii.segment,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: '30%',
    paddingHorizontal: spacing.xs,
  },
  selected: { backgroundColor: colors.floating, borderColor: colors.strongBorder },
});
