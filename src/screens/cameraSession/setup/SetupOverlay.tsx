import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ChevronDownIcon, CloseIcon, FlipIcon } from '../../../components/icons';
import { PillButton } from '../../../components/PillButton';
import { TopBar } from '../../../components/TopBar';
import { useWindowClass } from '../../../components/useWindowClass';
import { useServices } from '../../../context';
import { isConfigurable } from '../../../counting/session';
import { colors, spacing } from '../../../theme';
import type { Strictness } from '../../../types';
import { STRICTNESS_LABELS } from '../../../utils/labels';
import { Countdown } from '../preview/Countdown';
import { TopScrim } from '../preview/TopScrim';
import { useSessionController, useSessionValue } from '../state/SessionContext';
import { FramingGuide } from './FramingGuide';
import { StrictnessSheet } from './StrictnessSheet';

interface SetupOverlayProps {
  isRunning: boolean;
  onClose: () => void;
}

/** The controls over the camera image before the set starts. */
export function SetupOverlay({ isRunning, onClose }: SetupOverlayProps): ReactElement {
  const { poseSource } = useServices();
  const { isCompact, isLandscape } = useWindowClass();
  const { dispatch } = useSessionController();
  const strictness = useSessionValue(state => state.strictness);
  const camera = useSessionValue(state => state.camera);
  const isPickerOpen = useSessionValue(state => state.isPickerOpen);
  const isFrameEmpty = useSessionValue(state => state.tracker.framing.status === 'noBody');
  const isLocked = !useSessionValue(isConfigurable);

  function selectStrictness(selectedStrictness: Strictness): void {
    dispatch({ type: 'setStrictness', strictness: selectedStrictness });
  }

  const controls = (
    <>
      <PillButton
        label={STRICTNESS_LABELS[strictness]}
        accessibilityLabel={`Strictness: ${STRICTNESS_LABELS[strictness]}`}
        trailingIcon={ChevronDownIcon}
        isDisabled={isLocked}
        onPress={() => dispatch({ type: 'openPicker' })}
      />
      {poseSource.getAvailableCameras().length > 1 && (
        <IconButton
          icon={FlipIcon}
          label="Flip camera"
          variant="opaque"
          isDisabled={isLocked}
          onPress={() =>
            dispatch({ type: 'setCamera', camera: camera === 'front' ? 'rear' : 'front' })
          }
        />
      )}
    </>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      {!isLandscape && <TopScrim fadeHeight={spacing.xxxl} />}
      <TopBar
        leading={<IconButton icon={CloseIcon} label="Close" variant="opaque" onPress={onClose} />}
        trailing={controls}
      />
      <View style={styles.center}>
        {!isRunning && (
          <ActivityIndicator size="large" color={colors.mint} aria-label="Starting the camera" />
        )}
        {isRunning && isFrameEmpty && <FramingGuide />}
        <Countdown size={isCompact ? 184 : 224} />
      </View>
      {isPickerOpen && <StrictnessSheet value={strictness} onSelect={selectStrictness} />}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', flex: 1, justifyContent: 'center', paddingBottom: spacing.lg },
});
