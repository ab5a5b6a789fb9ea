import { useServices } from './ServicesContext';

/**
 * Returns a stable function that removes all stored data, and rejects if the write fails.
 * Each provider resets its own state through `Store.onDeleteAll`.
 */
export function useDeleteAllData(): () => Promise<void> {
  return useServices().store.deleteAll;
}
