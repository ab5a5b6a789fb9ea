import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, createTint, radii, spacing } from '../theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';

const TONES = {
  positive: { color: colors.mint, ...createTint(colors.mint), backgroundColor: colors.mintFill },
  best: { color: colors.gold, ...createTint(colors.gold), backgroundColor: colors.goldFill },
  warning: { color: colors.amber, ...createTint(colors.amber) },
  error: { color: colors.redText, ...createTint(colors.red) },
};

interface NoticeProps {
  tone: keyof typeof TONES;
  icon: IconComponent;
  title: string;
  message?: string;
}

export function Notice({ tone, icon: Icon, title, message }: NoticeProps): ReactElement {
  const { color, ...toneStyle } = TONES[tone];
  return (
    <View accessible style={[styles.notice, toneStyle]}>
      <Icon color={color} size={24} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
