import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, exerciseColors, radii, sizes, spacing } from '../theme';
import { EXERCISES, type ExerciseFilter } from '../types';
import { EXERCISE_LABELS } from '../utils/labels';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const FILTERS: readonly ExerciseFilter[] = ['all', ...EXERCISES];
const FILTER_LABELS = { all: 'All', ...EXERCISE_LABELS };
const FILTER_COLORS = { all: colors.mint, ...exerciseColors };

interface ExerciseFilterChipsProps {
  value: ExerciseFilter;
  onChange: (value: ExerciseFilter) => void;
}

/** Extends over the parent's gutter, so that the chips scroll to the screen edge. */
export function ExerciseFilterChips({ value, onChange }: ExerciseFilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Exercise filter"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {FILTERS.map(filter => {
        const isSelected = filter === value;
        const color = FILTER_COLORS[filter];
        const backgroundColor = isSelected ? color : applyOpacity(color, 0.14);
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(filter)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, { backgroundColor }]}>
              <AppText variant="chip" color={isSelected ? colors.textOnAccent : color}>
                {FILTER_LABELS[filter]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: 6, paddingHorizontal: spacing.gutter },
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    alignItems: 'center',
    borderRadius: radii.pill,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
  },
});
