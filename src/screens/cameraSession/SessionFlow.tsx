import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { DiscardSetSheet } from '../../components/DiscardSetSheet';
import { RetrySnackbar } from '../../components/RetrySnackbar';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { getFinalReps } from '../../counting/session';
import { CameraGate } from './CameraGate';
import { ExpiredMessage } from './messages/ExpiredMessage';
import { useSessionController, useSessionValue } from './state/SessionContext';
import { useIsForeground } from './state/useIsForeground';
import { useSessionDraft } from './state/useSessionDraft';
import { Summary } from './summary/Summary';

/** Switches between the camera and the summary, and protects the unsaved set. */
export function SessionFlow(): ReactElement {
  const navigation = useNavigation();
  const { dispatch } = useSessionController();
  const isFinished = useSessionValue(state => state.phase === 'finished');
  const reps = useSessionValue(getFinalReps);
  const isForeground = useIsForeground();
  const guard = useLeaveGuard(reps > 0);
  const draft = useSessionDraft(isForeground);

  useEffect(() => {
    if (!isForeground) {
      dispatch({ type: 'interrupt' });
    }
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (guard.isConfirming) {
      dispatch({ type: 'pause' });
    }
  }, [dispatch, guard.isConfirming]);

  function openSessionDetail(sessionId: string): void {
    guard.leaveScreen(StackActions.replace('SessionDetail', { sessionId }));
  }

  if (draft.hasExpired) {
    return <ExpiredMessage onRestart={draft.acknowledgeExpiry} onClose={navigation.goBack} />;
  }
  return (
    <>
      {isFinished ? (
        <Summary onSaved={openSessionDetail} onDiscard={navigation.goBack} />
      ) : (
        <CameraGate isForeground={isForeground} />
      )}
      {draft.hasWriteFailed && !isFinished && <RetrySnackbar onRetry={draft.writeDraft} />}
      {guard.isConfirming && (
        <DiscardSetSheet reps={reps} onConfirm={guard.confirmLeave} onCancel={guard.cancelLeave} />
      )}
    </>
  );
}
