import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useLayoutSize } from '../../../components/useLayoutSize';
import { colors } from '../../../theme';

interface ScrimProps {
  edge: 'top' | 'left';
  /** The distance from `edge`, in dp, within which white text has 4.5:1 contrast on any image. */
  opaqueLength: number;
  /** The further distance, in dp, over which the scrim becomes transparent. */
  fadeLength: number;
}

export function Scrim({ edge, opaqueLength, fadeLength }: ScrimProps): ReactElement {
  const gradientId = useId();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const length = opaqueLength + fadeLength;
  const isTop = edge === 'top';
  return (
    <View
      style={[
        styles.scrim,
        isTop ? [styles.top, { height: length }] : [styles.left, { width: length }],
      ]}
      onLayout={handleLayout}
      aria-hidden
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={isTop ? 0 : 1} y2={isTop ? 1 : 0}>
            <Stop offset={(opaqueLength * 0.5) / length} stopColor={colors.page} stopOpacity={1} />
            <Stop offset={opaqueLength / length} stopColor={colors.page} stopOpacity={0.62} />
            <Stop
              offset={1 - (fadeLength * 0.45) / length}
              stopColor={colors.page}
              stopOpacity={0.16}
            />
            <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { left: 0, pointerEvents: 'none', position: 'absolute', top: 0 },
  top: { right: 0 },
  left: { bottom: 0 },
});
