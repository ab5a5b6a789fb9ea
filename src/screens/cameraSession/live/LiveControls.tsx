import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { CheckIcon, PauseIcon, PlayIcon } from '../../../components/icons';
import { useWindowClass } from '../../../components/useWindowClass';
import { spacing } from '../../../theme';
import { useSessionController, useSessionValue } from '../state/SessionContext';
import { CueBanner } from './CueBanner';

const BANNER_HEIGHTS = {
  portrait: { regular: 94, compact: 76 },
  landscape: { regular: 84, compact: 66 },
};

interface LiveControlsProps {
  isBestHighlighted: boolean;
}

export function LiveControls({ isBestHighlighted }: LiveControlsProps): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const { dispatch } = useSessionController();
  const isPaused = useSessionValue(state => state.phase === 'paused');
  const { regular, compact } = isLandscape ? BANNER_HEIGHTS.landscape : BANNER_HEIGHTS.portrait;

  return (
    <View style={[styles.controls, isLandscape && styles.landscape]}>
      <View style={isLandscape && styles.fill}>
        <CueBanner height={isCompact ? compact : regular} isBestHighlighted={isBestHighlighted} />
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
  controls: { gap: 10, marginHorizontal: spacing.gutter },
  landscape: { flexDirection: 'row' },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: 10 },
  landscapeButtons: { minWidth: '34%' },
  button: { flexGrow: 1, minWidth: 104 },
});
