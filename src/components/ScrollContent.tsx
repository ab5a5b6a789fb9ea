import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { sizes, spacing } from '../theme';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column of cards inside the screen gutter. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: 10,
    maxWidth: sizes.maxContentWidth,
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    width: '100%',
  },
});
