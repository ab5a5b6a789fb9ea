import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Draft, Session } from '../types';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface DraftActions {
  /** Sets `launchDraft` to null and leaves the stored draft unchanged. */
  dismissLaunchDraft: () => void;
  /** Stores `session` with the current time, without a render. Rejects if the write fails. */
  saveDraft: (session: Session) => Promise<void>;
  /** Removes the stored draft, then dismisses `launchDraft`. Rejects if the write fails. */
  removeDraft: () => Promise<void>;
}

interface DraftContextValue extends DraftActions {
  /** The draft that was valid, unexpired and not already saved at launch. */
  launchDraft: Draft | null;
}

interface DraftProviderProps {
  initialDraft: Draft | null;
  children: ReactNode;
}

const DraftContext = createContext<DraftContextValue | null>(null);

export function DraftProvider({ initialDraft, children }: DraftProviderProps): ReactElement {
  const { store } = useServices();
  const [launchDraft, setLaunchDraft] = useState(initialDraft);

  const actions = useMemo<DraftActions>(
    () => ({
      dismissLaunchDraft: () => setLaunchDraft(null),
      saveDraft: store.saveDraft,
      async removeDraft() {
        await store.removeDraft();
        setLaunchDraft(null);
      },
    }),
    [store],
  );

  useEffect(() => store.onDeleteAll(actions.dismissLaunchDraft), [actions, store]);

  const value = useMemo(() => ({ launchDraft, ...actions }), [actions, launchDraft]);
  return <DraftContext value={value}>{children}</DraftContext>;
}

export function useDraft(): DraftContextValue {
  return useRequiredContext(DraftContext, 'DraftProvider');
}
