import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { useWindowClass } from './useWindowClass';
import { WriteFailureNotice } from './WriteFailureNotice';

interface ActionBarProps {
  hasWriteFailed?: boolean;
  /** Buttons, the primary one first. */
  children: ReactNode;
}

/** The buttons at the bottom of a screen: stacked in portrait, side by side in landscape. */
export function ActionBar({ hasWriteFailed = false, children }: ActionBarProps): ReactElement {
  const { isLandscape } = useWindowClass();
  return (
    <View style={styles.bar}>
      {hasWriteFailed && <WriteFailureNotice />}
      <View style={[styles.buttons, isLandscape && styles.row]}>
        {Children.toArray(children).map((button, index) => (
          <View key={index} style={isLandscape && styles.cell}>
            {button}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    width: '100%',
  },
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse' },
  cell: { flex: 1 },
});
