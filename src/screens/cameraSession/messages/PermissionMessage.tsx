import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import {
  CameraIcon,
  CameraOffIcon,
  ShieldCheckIcon,
  VideoOffIcon,
  WifiOffIcon,
} from '../../../components/icons';
import { MessageScreen } from '../../../components/MessageScreen';
import { useServices } from '../../../context';
import { colors, spacing } from '../../../theme';
import type { ExitProps } from './ExitProps';
import { RetainedRepsTag } from './RetainedRepsTag';

const PRIVACY_FACTS = [
  { Icon: ShieldCheckIcon, text: 'Counted on this phone' },
  { Icon: VideoOffIcon, text: 'No video is ever saved' },
  { Icon: WifiOffIcon, text: 'Works in airplane mode' },
];

interface PermissionMessageProps extends ExitProps {
  status: 'undetermined' | 'denied';
  onRequest: () => void;
}

export function PermissionMessage({
  status,
  onRequest,
  finishAction,
  onLogManually,
  onClose,
}: PermissionMessageProps): ReactElement {
  const { cameraPermission } = useServices();
  const secondaryAction = finishAction ?? { label: 'Log manually instead', onPress: onLogManually };

  if (status === 'denied') {
    return (
      <MessageScreen
        icon={CameraOffIcon}
        color={colors.amber}
        title="Camera access needed"
        message="Fullrep can’t count without seeing you. Allow the camera in Settings, then come back."
        primaryAction={{ label: 'Open Settings', onPress: () => cameraPermission.openSettings() }}
        secondaryAction={secondaryAction}
        onClose={onClose}
      >
        <RetainedRepsTag />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      icon={CameraIcon}
      color={colors.mint}
      title="Let the camera count"
      message="Fullrep follows your joints to count each full rep. Your phone will ask for access next."
      primaryAction={{ label: 'Continue', onPress: onRequest }}
      secondaryAction={secondaryAction}
      onClose={onClose}
    >
      <View style={styles.facts}>
        {PRIVACY_FACTS.map(({ Icon, text }) => (
          <View key={text} style={styles.fact}>
            <Icon color={colors.mint} size={20} />
            <AppText variant="bodyStrong" style={styles.factText}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md, maxWidth: '100%' },
  fact: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  factText: { flexShrink: 1 },
});
