import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, spacing } from '../theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';

interface TagProps {
  label: string;
  color: string;
  icon?: IconComponent;
  size?: 'small' | 'large';
}

export function Tag({ label, color, icon: Icon, size = 'small' }: TagProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <View
      style={[styles.tag, isLarge && styles.large, { backgroundColor: applyOpacity(color, 0.14) }]}
    >
      {Icon && <Icon color={color} size={isLarge ? 13 : 11} strokeWidth={2.5} />}
      <AppText variant={isLarge ? 'captionStrong' : 'tag'} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  large: { paddingVertical: spacing.xs },
});
