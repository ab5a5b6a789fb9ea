import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { ChevronRightIcon } from '../../components/icons';
import { ListCard } from '../../components/ListCard';
import { Touchable } from '../../components/Touchable';
import { ValueRow } from '../../components/ValueRow';
import { colors, spacing } from '../../theme';

interface AboutCardProps {
  onOpenCredits: () => void;
}

export function AboutCard({ onOpenCredits }: AboutCardProps): ReactElement {
  return (
    <ListCard>
      <Touchable onPress={() => onOpenCredits()} style={styles.link}>
        <AppText variant="bodyStrong" style={styles.label}>
          Open-source credits
        </AppText>
        <ChevronRightIcon color={colors.mutedText} size={20} />
      </Touchable>
      <ValueRow label="Version" value={appConfig.version} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', flexDirection: 'row', minHeight: spacing.xxxl },
  label: { flex: 1 },
});
