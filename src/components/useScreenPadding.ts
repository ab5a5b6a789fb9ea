import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

interface ScreenPadding {
  paddingTop: number;
  paddingRight: number;
  paddingBottom: number;
  paddingLeft: number;
}

/** Returns the padding that keeps full-screen content clear of system bars and screen edges. */
export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md),
    paddingLeft: insets.left,
  };
}
