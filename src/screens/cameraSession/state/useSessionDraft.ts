import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { isDraftExpired, useDraft } from '../../../context';
import { createSessionRecord } from '../../../counting/session';
import type { SessionTransition } from './sessionController';
import { useSessionController } from './SessionContext';

interface SessionDraft {
  hasWriteFailed: boolean;
  writeDraft: () => void;
  /** True after a return to the foreground discarded an expired set. */
  hasExpired: boolean;
  acknowledgeExpiry: () => void;
}

function shouldWriteDraft({ action, previous, current }: SessionTransition): boolean {
  const hasStopped =
    current.phase !== previous.phase &&
    (current.phase === 'paused' || current.phase === 'finished');
  const hasTotalChanged =
    current.reps !== previous.reps ||
    current.rejected !== previous.rejected ||
    current.correctedReps !== previous.correctedReps;
  return (
    current.startedAt !== null && (hasStopped || hasTotalChanged || action.type === 'interrupt')
  );
}

/**
 * Keeps the stored draft equal to the set in progress, and removes it when the screen closes.
 * Call it after `useLeaveGuard`, whose `beforeRemove` listener must run first.
 */
export function useSessionDraft(isForeground: boolean): SessionDraft {
  const navigation = useNavigation();
  const { saveDraft, removeDraft } = useDraft();
  const { dispatch, getState, onTransition } = useSessionController();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [hasExpired, setHasExpired] = useState(false);
  const savedAtRef = useRef<string | null>(null);

  const writeDraft = useCallback(() => {
    const now = new Date();
    savedAtRef.current = now.toISOString();
    saveDraft(createSessionRecord(getState(), now)).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }, [getState, saveDraft]);

  const discardDraft = useCallback(() => {
    savedAtRef.current = null;
    setHasWriteFailed(false);
    // A failed removal loses nothing: the next launch drops the draft or offers it again.
    removeDraft().catch(() => {});
  }, [removeDraft]);

  useEffect(
    () =>
      onTransition(transition => {
        if (transition.action.type === 'restart') {
          discardDraft();
        } else if (shouldWriteDraft(transition)) {
          writeDraft();
        }
      }),
    [discardDraft, onTransition, writeDraft],
  );

  // An unmount is not sufficient: the draft must survive a crash and a destroyed Android activity.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!event.defaultPrevented) {
          discardDraft();
        }
      }),
    [discardDraft, navigation],
  );

  useEffect(() => {
    const savedAt = savedAtRef.current;
    const canExpire = isForeground && savedAt !== null && getState().phase !== 'finished';
    if (canExpire && isDraftExpired({ savedAt }, new Date())) {
      dispatch({ type: 'restart' });
      setHasExpired(true);
    }
  }, [dispatch, getState, isForeground]);

  return { hasWriteFailed, writeDraft, hasExpired, acknowledgeExpiry: () => setHasExpired(false) };
}
