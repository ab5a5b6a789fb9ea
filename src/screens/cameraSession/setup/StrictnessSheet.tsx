import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { CheckIcon } from '../../../components/icons';
import { Touchable } from '../../../components/Touchable';
import { colors, createTint, radii, spacing } from '../../../theme';
import { STRICTNESS_LEVELS, type Strictness } from '../../../types';
import { STRICTNESS_DESCRIPTIONS, STRICTNESS_LABELS } from '../../../utils/labels';

interface StrictnessSheetProps {
  value: Strictness;
  /** Receives `value` when the sheet is dismissed. */
  onSelect: (strictness: Strictness) => void;
}

export function StrictnessSheet({ value, onSelect }: StrictnessSheetProps): ReactElement {
  return (
    <BottomSheet title="Strictness for this set" onDismiss={() => onSelect(value)}>
      <View role="radiogroup" aria-label="Strictness" style={styles.options}>
        {STRICTNESS_LEVELS.map(strictness => (
          <Touchable
            key={strictness}
            role="radio"
            aria-checked={strictness === value}
            onPress={() => onSelect(strictness)}
            style={[styles.option, strictness === value && styles.selected]}
          >
            <View style={styles.text}>
              <AppText variant="button">{STRICTNESS_LABELS[strictness]}</AppText>
              <AppText variant="caption" color={colors.dataText}>
                {STRICTNESS_DESCRIPTIONS[strictness]}
              </AppText>
            </View>
            {strictness === value && <CheckIcon color={colors.mint} size={22} strokeWidth={2.6} />}
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingTop: spacing.sm },
  option: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlFill,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  selected: createTint(colors.mint),
  text: { flex: 1, gap: 2 },
});
