import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { WRITE_FAILURE_MESSAGE } from '../utils/labels';
import { Snackbar } from './Snackbar';
import { useScreenPadding } from './useScreenPadding';

const MAX_WIDTH = 440;

interface RetrySnackbarProps {
  onRetry: () => void;
}

/** Reports a failed write at the top of the screen, clear of the Undo snackbar and the buttons. */
export function RetrySnackbar({ onRetry }: RetrySnackbarProps): ReactElement {
  const padding = useScreenPadding();
  return (
    <View style={[styles.overlay, padding]}>
      <View style={styles.snackbar}>
        <Snackbar message={WRITE_FAILURE_MESSAGE} actionLabel="Retry" onAction={onRetry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, alignItems: 'flex-end', pointerEvents: 'box-none' },
  snackbar: {
    maxWidth: MAX_WIDTH,
    padding: spacing.md,
    width: '100%',
  },
});
