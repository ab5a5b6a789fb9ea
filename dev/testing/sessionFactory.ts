import type { Session } from '../../src/types';

let sessionCount = 0;

/** Returns the UUID v4 whose last group is `sequenceNumber`. */
export function createSessionId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

/** Returns a valid session with a unique id: by default, 10 camera push-ups that start now. */
export function createSession(overrides: Partial<Session> = {}): Session {
  const { source = 'camera', startedAt = new Date().toISOString() } = overrides;
  sessionCount += 1;
  return {
    id: createSessionId(sessionCount),
    exercise: 'pushup',
    source,
    reps: 10,
    rejected: 0,
    startedAt,
    durationSec: 30,
    strictness: source === 'camera' ? 'standard' : null,
    camera: source === 'camera' ? 'front' : null,
    note: '',
    edited: false,
    createdAt: startedAt,
    updatedAt: startedAt,
    ...overrides,
  };
}
