import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../theme';

interface IconTileProps {
  color: string;
  size: number;
  children: ReactNode;
}

export function IconTile({ color, size, children }: IconTileProps): ReactElement {
  const backgroundColor = applyOpacity(color, 0.14);
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, borderRadius: size * 0.28, height: size, width: size },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
