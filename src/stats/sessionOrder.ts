import type { Session } from '../types';

/** UTC timestamps sort chronologically as strings, so no date is parsed. */
function compareNewestFirst(first: Session, second: Session): number {
  if (first.startedAt !== second.startedAt) {
    return first.startedAt > second.startedAt ? -1 : 1;
  }
  if (first.createdAt !== second.createdAt) {
    return first.createdAt > second.createdAt ? -1 : 1;
  }
  return first.id > second.id ? -1 : 1;
}

/** Returns a copy of `sessions`, in descending order of `startedAt`, `createdAt` and `id`. */
export function sortSessions(sessions: readonly Session[]): Session[] {
  return sessions.slice().sort(compareNewestFirst);
}

/** Returns a copy of `sessions` without the session that has `id`. */
export function removeSession(sessions: readonly Session[], id: string): Session[] {
  return sessions.filter(session => session.id !== id);
}

/** Returns a sorted copy of `sortedSessions` in which `session` replaces any with the same id. */
export function upsertSession(sortedSessions: readonly Session[], session: Session): Session[] {
  const sessions = removeSession(sortedSessions, session.id);
  const olderIndex = sessions.findIndex(other => compareNewestFirst(session, other) < 0);
  sessions.splice(olderIndex === -1 ? sessions.length : olderIndex, 0, session);
  return sessions;
}
