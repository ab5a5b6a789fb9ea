import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useLayoutSize } from '../../../components/useLayoutSize';
import { useScreenPadding } from '../../../components/useScreenPadding';
import { colors } from '../../../theme';

/** Gives white text a contrast above 4.5:1 over a white image. */
const MIN_CONTENT_OPACITY = 0.66;

interface TopScrimProps {
  /** The distance below `children`, in dp, over which the scrim becomes transparent. */
  fadeHeight: number;
  children?: ReactNode;
}

/** Darkens the camera image behind the status bar and `children`. */
export function TopScrim({ fadeHeight, children }: TopScrimProps): ReactElement {
  const gradientId = useId();
  const { paddingTop } = useScreenPadding();
  const [{ width, height: contentHeight }, handleLayout] = useLayoutSize();
  const height = contentHeight + fadeHeight;
  const contentEnd = contentHeight / height;
  return (
    <>
      <View style={styles.scrim} aria-hidden>
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={contentEnd / 2} stopColor={colors.page} stopOpacity={1} />
              <Stop offset={contentEnd * 0.72} stopColor={colors.page} stopOpacity={0.74} />
              <Stop offset={contentEnd} stopColor={colors.page} stopOpacity={MIN_CONTENT_OPACITY} />
              <Stop offset={(contentEnd + 1) / 2} stopColor={colors.page} stopOpacity={0.2} />
              <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={{ paddingTop }} onLayout={handleLayout}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { left: 0, pointerEvents: 'none', position: 'absolute', top: 0 },
});
