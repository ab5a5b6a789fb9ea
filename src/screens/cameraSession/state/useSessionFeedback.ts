import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices, useSettings } from '../../../context';
import { describeFeedbackEvent, detectFeedbackEvent } from './feedbackEvent';
import { useSessionController } from './SessionContext';
import { usePersonalBest } from './usePersonalBest';

const BEST_HIGHLIGHT_MS = 2000;

/**
 * Reports session events by sound, haptics and the screen reader.
 * Returns true for `BEST_HIGHLIGHT_MS` after the personal best is passed.
 */
export function useSessionFeedback(): boolean {
  const { haptics, soundPlayer } = useServices();
  const { settings } = useSettings();
  const { onTransition } = useSessionController();
  const bestReps = usePersonalBest()?.reps ?? null;
  const [isBestHighlighted, setIsBestHighlighted] = useState(false);

  useEffect(
    () =>
      onTransition(transition => {
        const event = detectFeedbackEvent(transition, bestReps);
        if (event === null) {
          return;
        }
        if (settings.sound) {
          soundPlayer.playSound(event);
        }
        if (settings.haptics && transition.current.reps > transition.previous.reps) {
          haptics.triggerTick();
        }
        if (event === 'best') {
          setIsBestHighlighted(true);
        }
        AccessibilityInfo.announceForAccessibility(
          describeFeedbackEvent(event, transition.current),
        );
      }),
    [bestReps, haptics, onTransition, settings, soundPlayer],
  );

  useEffect(() => {
    if (!isBestHighlighted) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsBestHighlighted(false), BEST_HIGHLIGHT_MS);
    return () => clearTimeout(timeoutId);
  }, [isBestHighlighted]);

  return isBestHighlighted;
}
