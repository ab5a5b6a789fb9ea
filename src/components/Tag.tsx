import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii } from '../theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';

const SIZES = {
  small: { variant: 'tag', iconSize: 11, gap: 4, paddingHorizontal: 8, paddingVertical: 2 },
  medium: { variant: 'tag', iconSize: 11, gap: 2, paddingHorizontal: 6, paddingVertical: 5 },
  large: {
    variant: 'captionStrong',
    iconSize: 13,
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
} as const;

export type TagSize = keyof typeof SIZES;

interface TagProps {
  label: string;
  color: string;
  icon?: IconComponent;
  size?: TagSize;
}

export function Tag({ label, color, icon: Icon, size = 'small' }: TagProps): ReactElement {
  const { variant, iconSize, ...sizeStyle } = SIZES[size];
  return (
    <View style={[styles.tag, sizeStyle, { backgroundColor: applyOpacity(color, 0.14) }]}>
      {Icon && <Icon color={color} size={iconSize} strokeWidth={2.5} />}
      <AppText variant={variant} color={color}>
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
  },
});
