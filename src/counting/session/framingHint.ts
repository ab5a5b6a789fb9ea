import type { BodyPart, Exercise, Framing } from '../../types';

export interface FramingHint {
  /** Short enough to be read from three meters. */
  title: string;
  detail: string;
}

const POOR_VISIBILITY_DETAIL = 'Move to better light or step back';

const POSTURE_HINTS: Record<Exercise, FramingHint> = {
  pushup: { title: 'Hold a plank', detail: 'Arms straight, body in one line' },
  squat: { title: 'Stand tall', detail: 'Legs straight, ready to squat' },
  jack: { title: 'Feet together', detail: 'Arms down by your sides' },
};

function describeMissingParts(parts: readonly BodyPart[]): FramingHint {
  const leadingParts = parts.slice(0, -1).join(', ');
  const lastPart = parts[parts.length - 1];
  const list = leadingParts ? `${leadingParts} or ${lastPart}` : lastPart;
  return { title: 'Step back', detail: `We can’t see your ${list}` };
}

/** Returns the one instruction that brings `framing` closer to ready. */
export function describeFraming(
  framing: Framing,
  exercise: Exercise,
  hasPoorVisibility = false,
): FramingHint {
  switch (framing.status) {
    case 'noBody':
      return {
        title: 'Step into frame',
        detail: hasPoorVisibility ? POOR_VISIBILITY_DETAIL : 'We need to see your whole body',
      };
    case 'lowConfidence':
      return hasPoorVisibility
        ? { title: 'Hard to see', detail: POOR_VISIBILITY_DETAIL }
        : describeMissingParts(framing.missingParts);
    case 'partsMissing':
      return describeMissingParts(framing.missingParts);
    case 'wrongDirection':
      return exercise === 'pushup'
        ? { title: 'Turn sideways', detail: 'We need to see you from the side' }
        : { title: 'Face the phone', detail: 'We need to see both arms and legs' };
    case 'wrongPosture':
      return POSTURE_HINTS[exercise];
    case 'ready':
      return { title: 'Hold still', detail: 'Counting is about to start' };
  }
}
