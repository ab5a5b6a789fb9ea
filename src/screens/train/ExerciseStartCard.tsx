import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PlayIcon, PlusIcon } from '../../components/icons';
import { Pictogram } from '../../components/icons/Pictogram';
import { Touchable } from '../../components/Touchable';
import { useWindowClass } from '../../components/useWindowClass';
import { applyOpacity, colors, exerciseColors, radii, sizes, spacing } from '../../theme';
import type { Exercise } from '../../types';
import { formatInteger } from '../../utils/formatNumber';
import { EXERCISE_LABELS } from '../../utils/labels';

/** Both actions share one row, which limits their text scaling. */
const ACTION_FONT_SCALE = 1.3;

interface ExerciseStartCardProps {
  exercise: Exercise;
  todayReps: number;
  bestReps: number;
  onStart: () => void;
  onLogManually: () => void;
}

export function ExerciseStartCard({
  exercise,
  todayReps,
  bestReps,
  onStart,
  onLogManually,
}: ExerciseStartCardProps): ReactElement {
  const { isCompact } = useWindowClass();
  const title = EXERCISE_LABELS[exercise];
  const totals = [
    { label: 'Today', value: formatInteger(todayReps), color: colors.text },
    {
      label: 'Best',
      value: formatInteger(bestReps),
      color: bestReps > 0 ? colors.gold : colors.text,
    },
  ];
  const description = totals.map(({ label, value }) => `${label} ${value}`).join('. ');

  return (
    <Card tint={{ color: exerciseColors[exercise] }} style={styles.card}>
      <Touchable
        aria-label={`Start ${title}. ${description}`}
        onPress={onStart}
        style={styles.body}
      >
        <View style={styles.overview}>
          <View style={styles.text}>
            <AppText variant="cardTitle">{title}</AppText>
            <View style={styles.totals}>
              {totals.map(({ label, value, color }) => (
                <View key={label}>
                  <AppText variant="sectionLabel" color={colors.mutedText}>
                    {label}
                  </AppText>
                  <AppText variant="largeNumber" color={color}>
                    {value}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
          <View style={styles.pictogram}>
            <Pictogram exercise={exercise} size={isCompact ? 88 : 102} />
          </View>
        </View>
        <View style={styles.startPill}>
          <PlayIcon color={colors.textOnAccent} fill={colors.textOnAccent} size={13} />
          <AppText
            variant="button"
            color={colors.textOnAccent}
            maxFontSizeMultiplier={ACTION_FONT_SCALE}
          >
            Start
          </AppText>
        </View>
      </Touchable>
      {/* A sibling of the card's button, since screen readers cannot focus a nested one. */}
      <Touchable
        aria-label={`Log manually: ${title}`}
        onPress={onLogManually}
        style={styles.logLink}
      >
        <PlusIcon color={colors.dataText} size={16} />
        <AppText
          variant="captionStrong"
          color={colors.dataText}
          maxFontSizeMultiplier={ACTION_FONT_SCALE}
        >
          Log manually
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  body: {
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'space-between',
    padding: spacing.gutter,
    paddingBottom: spacing.md,
  },
  overview: { flexDirection: 'row' },
  text: { flex: 1, gap: spacing.md },
  totals: { columnGap: spacing.xl, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  pictogram: { marginTop: -spacing.xs },
  startPill: {
    alignItems: 'center',
    alignSelf: 'flex-end',
    backgroundColor: colors.mint,
    borderRadius: radii.pill,
    boxShadow: `0 4px 16px ${applyOpacity(colors.mint, 0.25)}`,
    flexDirection: 'row',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  logLink: {
    alignItems: 'center',
    bottom: spacing.md,
    flexDirection: 'row',
    gap: 6,
    height: sizes.touchTarget,
    left: 0,
    paddingHorizontal: spacing.gutter,
    position: 'absolute',
  },
});
