import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Tag } from '../../../components/Tag';
import { countReasons } from '../../../counting/session';
import { colors, spacing } from '../../../theme';
import type { Attempt } from '../../../types';
import { formatInteger } from '../../../utils/formatNumber';
import { DepthChart } from './DepthChart';

interface DepthCardProps {
  attempts: readonly Attempt[];
}

export function DepthCard({ attempts }: DepthCardProps): ReactElement {
  const reasons = countReasons(attempts);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="sectionLabel" color={colors.mutedText} role="heading">
          Depth, rep by rep
        </AppText>
        <AppText variant="tag" color={colors.dataText} aria-hidden>
          - - - Required
        </AppText>
      </View>
      <DepthChart attempts={attempts} />
      {reasons.length > 0 && (
        <View style={styles.reasons}>
          {reasons.map(({ reason, count }) => (
            <Tag
              key={reason}
              size="large"
              color={colors.amber}
              label={`${reason} × ${formatInteger(count)}`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
