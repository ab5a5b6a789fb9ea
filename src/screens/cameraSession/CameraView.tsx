import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '../../components/useWindowClass';
import type { PoseSourceError } from '../../services';
import { colors } from '../../theme';
import { LiveControls } from './live/LiveControls';
import { LiveOverlay } from './live/LiveOverlay';
import { CameraPreview } from './preview/CameraPreview';
import { ScreenEdge } from './preview/ScreenEdge';
import { SetupOverlay } from './setup/SetupOverlay';
import { SetupPanel } from './setup/SetupPanel';
import { useSessionValue } from './state/SessionContext';
import { useCamera } from './state/useCamera';
import { useSessionFeedback } from './state/useSessionFeedback';

interface CameraViewProps {
  isForeground: boolean;
  onError: (error: PoseSourceError) => void;
  onClose: () => void;
}

/** The running camera. `CameraPreview` stays mounted across phases and rotations. */
export function CameraView({ isForeground, onError, onClose }: CameraViewProps): ReactElement {
  const { isLandscape } = useWindowClass();
  const isSetup = useSessionValue(state => state.startedAt === null);
  const isRunning = useCamera(isForeground, onError);
  const isBestHighlighted = useSessionFeedback();

  return (
    <View style={[styles.screen, isSetup && isLandscape && styles.sideBySide]}>
      <CameraPreview isRunning={isRunning}>
        {isSetup ? (
          <SetupOverlay isRunning={isRunning} onClose={onClose} />
        ) : (
          <LiveOverlay onClose={onClose} />
        )}
      </CameraPreview>
      {isSetup ? (
        <SetupPanel isRunning={isRunning} />
      ) : (
        <LiveControls isBestHighlighted={isBestHighlighted} />
      )}
      <ScreenEdge isBestHighlighted={isBestHighlighted} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
