import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  eyebrow: string;
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ eyebrow, title, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="eyebrow" color={colors.mint}>
          {eyebrow}
        </AppText>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.gutter,
  },
  titles: { flex: 1, gap: 2 },
});
