import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { FittedText } from '../../../components/FittedText';
import { ScaleIn } from '../../../components/ScaleIn';
import { COUNTDOWN_SEC } from '../../../counting/session';
import { applyOpacity, colors } from '../../../theme';
import { formatInteger } from '../../../utils/formatNumber';
import { useSessionValue } from '../state/SessionContext';

const RING_WIDTH = 10;

interface CountdownProps {
  size: number;
}

export function Countdown({ size }: CountdownProps): ReactElement | null {
  const countdownSec = useSessionValue(state => state.countdownSec);
  if (countdownSec === 0) {
    return null;
  }
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - RING_WIDTH / 2, strokeWidth: RING_WIDTH };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <ScaleIn
      accessible
      aria-label={`Starting in ${formatInteger(countdownSec)}`}
      initialScale={1.2}
      trigger={countdownSec}
      style={[styles.countdown, { borderRadius: center, height: size, width: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} fill="none" stroke={colors.strongBorder} />
        <Circle
          {...ring}
          fill="none"
          stroke={colors.mint}
          strokeLinecap="round"
          strokeDasharray={[(circumference * countdownSec) / COUNTDOWN_SEC, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <FittedText variant="count" align="center" maxFontSize={size * 0.72}>
        {formatInteger(countdownSec)}
      </FittedText>
    </ScaleIn>
  );
}

const styles = StyleSheet.create({
  countdown: { backgroundColor: applyOpacity(colors.page, 0.85), justifyContent: 'center' },
});
