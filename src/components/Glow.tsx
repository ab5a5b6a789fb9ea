import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Point } from '../types';
import { useLayoutSize } from './useLayoutSize';

export interface GlowProps {
  /** An opaque color: native SVG ignores the alpha channel of `stopColor`. */
  color: string;
  opacity: number;
  /** Fractions of the parent's width and height. */
  center: Point;
  /** In dp. */
  radius: number;
}

/** A radial gradient that fills its parent. */
export function Glow({ color, opacity, center, radius }: GlowProps): ReactElement {
  const gradientId = useId();
  const [{ width, height }, handleLayout] = useLayoutSize();
  return (
    <View style={styles.container} onLayout={handleLayout} aria-hidden>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={center.x * width}
            cy={center.y * height}
            r={radius}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.32} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
