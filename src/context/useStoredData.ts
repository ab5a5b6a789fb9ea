import { useEffect, useState } from 'react';

import { NewerSchemaError } from '../storage/settingsSchema';
import type { StoredData } from '../storage/Store';
import { useServices } from './ServicesContext';

export type LoadFailureReason = 'unreadable' | 'newerSchema';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; reason: LoadFailureReason; retry: () => void }
  | { status: 'loaded'; data: StoredData };

/** Reads the store on mount and on each `retry`. Pass the loaded `data` to `DataProviders`. */
export function useStoredData(): LoadState {
  const { store } = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      store.load().then(
        data => setState({ status: 'loaded', data }),
        (error: unknown) =>
          setState({
            status: 'failed',
            reason: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable',
            retry: () => setState({ status: 'loading' }),
          }),
      );
    }
  }, [isLoading, store]);

  return state;
}
