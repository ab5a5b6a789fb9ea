import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenPadding } from '../../components/useScreenPadding';
import { useWindowClass } from '../../components/useWindowClass';
import type { PoseSourceError } from '../../services';
import { colors, spacing } from '../../theme';
import { DepthBar } from './live/DepthBar';
import { LiveControls } from './live/LiveControls';
import { LiveHeader } from './live/LiveHeader';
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
  const { paddingTop, ...padding } = useScreenPadding();
  const isSetup = useSessionValue(state => state.startedAt === null);
  const isRunning = useCamera(isForeground, onError);
  const isBestHighlighted = useSessionFeedback();

  return (
    <View style={[styles.screen, padding]}>
      <View style={[styles.imageRow, isLandscape && [styles.landscapeRow, { paddingTop }]]}>
        {isLandscape && !isSetup && <LiveHeader onClose={onClose} />}
        <CameraPreview isRunning={isRunning}>
          {isSetup ? (
            <SetupOverlay isRunning={isRunning} onClose={onClose} />
          ) : (
            <LiveOverlay onClose={onClose} />
          )}
        </CameraPreview>
        {isLandscape && (isSetup ? <SetupPanel isRunning={isRunning} /> : <DepthBar />)}
      </View>
      {isSetup && !isLandscape && <SetupPanel isRunning={isRunning} />}
      {!isSetup && <LiveControls isBestHighlighted={isBestHighlighted} />}
      <ScreenEdge isBestHighlighted={isBestHighlighted} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1, gap: 10 },
  imageRow: { flex: 1, flexDirection: 'row' },
  landscapeRow: { gap: 10, marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});
