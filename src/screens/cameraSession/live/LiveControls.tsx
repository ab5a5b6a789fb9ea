import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { CheckIcon, PauseIcon, PlayIcon } from '../../../components/icons';
import { useScreenPadding } from '../../../components/useScreenPadding';
import { useWindowClass } from '../../../components/useWindowClass';
import { spacing } from '../../../theme';
import { useSessionController, useSessionValue } from '../state/SessionContext';
import { CueBanner } from './CueBanner';

/** In landscape the controls overlay the image, and `LiveOverlay` leaves this height free. */
export const LANDSCAPE_CONTROLS_HEIGHT = 78;
const PORTRAIT_BANNER_HEIGHT = 94;
const COMPACT_BANNER_HEIGHT = 76;

interface LiveControlsProps {
  isBestHighlighted: boolean;
}

export function LiveControls({ isBestHighlighted }: LiveControlsProps): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const { paddingBottom, paddingLeft, paddingRight } = useScreenPadding();
  const { dispatch } = useSessionController();
  const isPaused = useSessionValue(state => state.phase === 'paused');
  const portraitHeight = isCompact ? COMPACT_BANNER_HEIGHT : PORTRAIT_BANNER_HEIGHT;

  return (
    <View
      style={[
        styles.controls,
        isLandscape && styles.landscape,
        { paddingBottom, paddingLeft, paddingRight },
      ]}
    >
      <View style={isLandscape && styles.fill}>
        <CueBanner
          height={isLandscape ? LANDSCAPE_CONTROLS_HEIGHT : portraitHeight}
          isBestHighlighted={isBestHighlighted}
        />
      </View>
      <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
        <Button
          variant={isPaused ? 'primary' : 'secondary'}
          icon={isPaused ? PlayIcon : PauseIcon}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={() => dispatch({ type: isPaused ? 'resume' : 'pause' })}
          style={styles.button}
        />
        <Button
          variant="light"
          icon={CheckIcon}
          label="Finish"
          onPress={() => dispatch({ type: 'finish' })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, marginHorizontal: spacing.gutter, paddingTop: 10 },
  landscape: { bottom: 0, flexDirection: 'row', left: 0, position: 'absolute', right: 0 },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: 10 },
  landscapeButtons: { minWidth: '34%' },
  button: { flexGrow: 1, minWidth: 104 },
});
