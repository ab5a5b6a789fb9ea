import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { ScaleIn } from './ScaleIn';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface SnackbarProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
  /** Drawn over the bottom edge. */
  children?: ReactNode;
}

export function Snackbar({
  message,
  actionLabel,
  onAction,
  children,
}: SnackbarProps): ReactElement {
  useAnnouncement(message);
  return (
    <ScaleIn initialScale={0.92} style={styles.snackbar}>
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
      <Touchable onPress={() => onAction()} style={styles.action}>
        <AppText variant="button" color={colors.mint}>
          {actionLabel}
        </AppText>
      </Touchable>
      {children}
    </ScaleIn>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    alignItems: 'center',
    backgroundColor: colors.floating,
    borderColor: colors.strongBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  message: { flex: 1, paddingLeft: spacing.gutter, paddingVertical: spacing.sm },
  action: {
    justifyContent: 'center',
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.gutter,
  },
});
