import { removeSession, sortSessions, upsertSession } from '../stats';
import type { StoredData } from '../storage/Store';
import type { Session } from '../types';

export interface HistoryState {
  /** Newest first. */
  sessions: readonly Session[];
  /** The sessions that Undo would restore, in order of deletion. */
  deletedSessions: readonly Session[];
  /** True from a tap on Undo until the next delete. Suspends the timeout, to allow a retry. */
  isUndoRequested: boolean;
  /** True if a corrupt page or record was skipped at launch. */
  hasUnreadableData: boolean;
}

export type HistoryEvent =
  | { type: 'saved'; session: Session }
  | { type: 'deleted'; session: Session }
  | { type: 'undoRequested' }
  | { type: 'restored'; sessions: readonly Session[] }
  | { type: 'undoExpired' }
  | { type: 'allDeleted' };

export function createHistoryState({
  sessions,
  hasUnreadableData,
}: Pick<StoredData, 'sessions' | 'hasUnreadableData'>): HistoryState {
  return {
    sessions: sortSessions(sessions),
    deletedSessions: [],
    isUndoRequested: false,
    hasUnreadableData,
  };
}

export function reduceHistory(state: HistoryState, event: HistoryEvent): HistoryState {
  switch (event.type) {
    case 'saved':
      return { ...state, sessions: upsertSession(state.sessions, event.session) };
    case 'deleted':
      return {
        ...state,
        sessions: removeSession(state.sessions, event.session.id),
        deletedSessions: [...state.deletedSessions, event.session],
        isUndoRequested: false,
      };
    case 'undoRequested':
      return { ...state, isUndoRequested: true };
    case 'restored':
      return {
        ...state,
        sessions: event.sessions.reduce(upsertSession, state.sessions),
        deletedSessions: state.deletedSessions.filter(session => !event.sessions.includes(session)),
      };
    case 'undoExpired':
      return { ...state, deletedSessions: [] };
    case 'allDeleted':
      return createHistoryState({ sessions: [], hasUnreadableData: false });
  }
}
