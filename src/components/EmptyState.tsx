import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <AppText variant="cardTitle" role="heading" align="center">
          {title}
        </AppText>
        <AppText color={colors.dataText} align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, gap: spacing.lg, justifyContent: 'center' },
  text: { gap: spacing.sm, maxWidth: 340, paddingHorizontal: spacing.sm },
});
