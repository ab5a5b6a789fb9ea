import {
  createContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useReducer,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { StoredData } from '../storage/Store';
import type { Session } from '../types';
import { createHistoryState, reduceHistory, type HistoryState } from './historyReducer';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

export const UNDO_TIMEOUT_MS = 5000;

/** Each write changes the state after it succeeds, and rejects if it fails. */
interface HistoryActions {
  /** Inserts `session`, or replaces the one with its id. */
  saveSession: (session: Session) => Promise<void>;
  /** Moves the session to `deletedSessions` and restarts the undo timeout. */
  deleteSession: (id: string) => Promise<void>;
  /** Restores all `deletedSessions`. After a failure they remain, without a timeout. */
  undoDelete: () => Promise<void>;
}

type HistoryContextValue = Omit<HistoryState, 'isUndoRequested'> & HistoryActions;

interface HistoryProviderProps {
  initialData: StoredData;
  children: ReactNode;
}

const HistoryContext = createContext<HistoryContextValue | null>(null);

export function HistoryProvider({ initialData, children }: HistoryProviderProps): ReactElement {
  const { store } = useServices();
  const [state, dispatch] = useReducer(reduceHistory, initialData, createHistoryState);
  const { sessions, deletedSessions, isUndoRequested, hasUnreadableData } = state;

  // Read through a ref, so that `undoDelete` keeps its identity.
  const deletedSessionsRef = useRef(deletedSessions);
  useLayoutEffect(() => {
    deletedSessionsRef.current = deletedSessions;
  }, [deletedSessions]);

  const actions = useMemo<HistoryActions>(
    () => ({
      async saveSession(session) {
        dispatch({ type: 'saved', session: await store.saveSession(session) });
      },
      async deleteSession(id) {
        const session = await store.deleteSession(id);
        if (session !== null) {
          dispatch({ type: 'deleted', session });
        }
      },
      async undoDelete() {
        const ids = deletedSessionsRef.current.map(session => session.id);
        dispatch({ type: 'undoRequested' });
        dispatch({ type: 'restored', sessions: await store.restoreSessions(ids) });
      },
    }),
    [store],
  );

  useEffect(() => store.onDeleteAll(() => dispatch({ type: 'allDeleted' })), [store]);

  useEffect(() => {
    if (deletedSessions.length === 0 || isUndoRequested) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch({ type: 'undoExpired' }), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [deletedSessions, isUndoRequested]);

  const value = useMemo(
    () => ({ sessions, deletedSessions, hasUnreadableData, ...actions }),
    [actions, deletedSessions, hasUnreadableData, sessions],
  );
  return <HistoryContext value={value}>{children}</HistoryContext>;
}

export function useHistory(): HistoryContextValue {
  return useRequiredContext(HistoryContext, 'HistoryProvider');
}
