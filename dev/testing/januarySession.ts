import type { Session } from '../../src/types';
import { createSession } from './sessionFactory';

/** Returns a session in January 2027, where `renderApp` sets today to Thursday the 14th. */
export function createJanuarySession(
  dayOfMonth: number,
  overrides: Partial<Session> = {},
): Session {
  return createSession({ startedAt: new Date(2027, 0, dayOfMonth, 8).toISOString(), ...overrides });
}
