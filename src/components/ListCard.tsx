import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { Card } from './Card';

interface ListCardProps {
  children: ReactNode;
}

/** A card with a separator between its children. */
export function ListCard({ children }: ListCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.separator}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs / 2 },
  separator: { borderTopColor: colors.controlFill, borderTopWidth: 1 },
});
