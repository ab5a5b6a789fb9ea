import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '../../../components/useWindowClass';
import { spacing } from '../../../theme';
import { RepCount } from './RepCount';
import { StatusPills } from './StatusPills';

const COUNT_FONT_SIZE = 184;
const COMPACT_COUNT_FONT_SIZE = 160;
const TWO_DIGIT_WIDTH_EM = 1.38;

interface LiveHeaderProps {
  onClose: () => void;
}

/** The timer and the count: over the top of the image in portrait, beside it in landscape. */
export function LiveHeader({ onClose }: LiveHeaderProps): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const fontSize = isCompact ? COMPACT_COUNT_FONT_SIZE : COUNT_FONT_SIZE;
  return (
    <View style={isLandscape ? { width: fontSize * TWO_DIGIT_WIDTH_EM } : styles.portrait}>
      <StatusPills onClose={onClose} />
      <RepCount fontSize={fontSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
