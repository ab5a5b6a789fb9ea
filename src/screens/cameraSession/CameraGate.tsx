import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { PoseSourceError } from '../../services';
import { CameraView } from './CameraView';
import { CameraErrorMessage } from './messages/CameraErrorMessage';
import { InactivityMessage } from './messages/InactivityMessage';
import { PermissionMessage } from './messages/PermissionMessage';
import { useSessionController, useSessionValue } from './state/SessionContext';
import { useCameraPermission } from './state/useCameraPermission';

interface CameraGateProps {
  isForeground: boolean;
}

/** Renders the camera, or the message that explains why it is off. */
export function CameraGate({ isForeground }: CameraGateProps): ReactElement | null {
  const navigation = useNavigation();
  const { dispatch } = useSessionController();
  const exercise = useSessionValue(state => state.exercise);
  const hasStarted = useSessionValue(state => state.startedAt !== null);
  const isInactive = useSessionValue(state => state.pauseReason === 'inactivity');
  const permission = useCameraPermission(isForeground);
  const [error, setError] = useState<PoseSourceError | null>(null);

  const exitProps = {
    finishAction: hasStarted
      ? { label: 'Finish', onPress: () => dispatch({ type: 'finish' }) }
      : undefined,
    onLogManually: () => navigation.dispatch(StackActions.replace('ManualEntry', { exercise })),
    onClose: navigation.goBack,
  };

  if (permission.status === null) {
    return null;
  }
  if (permission.status !== 'granted') {
    return (
      <PermissionMessage
        status={permission.status}
        onRequest={permission.requestAccess}
        {...exitProps}
      />
    );
  }
  if (error) {
    return <CameraErrorMessage code={error.code} onRetry={() => setError(null)} {...exitProps} />;
  }
  if (isInactive) {
    return <InactivityMessage onResume={() => dispatch({ type: 'resume' })} {...exitProps} />;
  }
  return <CameraView isForeground={isForeground} onError={setError} onClose={navigation.goBack} />;
}
