import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { colors, spacing } from '../../../theme';
import { formatDuration, formatInteger, formatSeconds } from '../../../utils/formatNumber';

interface SummaryMetricsProps {
  durationSec: number;
  rejected: number;
  meanRepDurationMs: number | null;
}

export function SummaryMetrics({
  durationSec,
  rejected,
  meanRepDurationMs,
}: SummaryMetricsProps): ReactElement {
  const metrics = [
    { label: 'Duration', value: formatDuration(durationSec) },
    {
      label: 'Not counted',
      value: formatInteger(rejected),
      color: rejected > 0 ? colors.amber : undefined,
    },
    {
      label: 'Per rep',
      value: meanRepDurationMs === null ? '–' : formatSeconds(meanRepDurationMs),
    },
  ];
  return (
    <Card style={styles.card}>
      {metrics.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.metric, index > 0 && styles.separator]}
        >
          <AppText variant="number" color={color}>
            {value}
          </AppText>
          <AppText
            variant="sectionLabel"
            color={colors.mutedText}
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.md },
  metric: { alignItems: 'center', flexGrow: 1, gap: 2 },
  separator: { borderLeftColor: colors.controlFill, borderLeftWidth: 1 },
  label: { letterSpacing: 0.8 },
});
