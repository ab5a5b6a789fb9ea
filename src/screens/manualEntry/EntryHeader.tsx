import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../theme';

const SIDE_WIDTH = 96;

interface EntryHeaderProps {
  title: string;
  onCancel: () => void;
}

export function EntryHeader({ title, onCancel }: EntryHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Touchable onPress={() => onCancel()} style={styles.cancel}>
        <AppText variant="button" color={colors.dataText} maxFontSizeMultiplier={1.3}>
          Cancel
        </AppText>
      </Touchable>
      <AppText variant="sheetTitle" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: SIDE_WIDTH,
    paddingVertical: spacing.xs,
  },
  cancel: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
    width: SIDE_WIDTH,
  },
  title: { flex: 1 },
});
