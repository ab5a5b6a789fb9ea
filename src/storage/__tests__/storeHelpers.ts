import { MemoryStorage } from '../../../dev/MemoryStorage';
import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { createStore } from '../Store';

/** Returns a loaded store over `entries`, with its storage and the loaded data. */
export async function openStore(entries = createStorageEntries({})) {
  const storage = new MemoryStorage(entries);
  const store = createStore(storage);
  const data = await store.load();
  return { storage, store, data };
}

/** Returns the data that a restarted app would load from `storage`. */
export function reloadData(storage) {
  return createStore(storage).load();
}

export function createSessions(sessionCount, overrides = {}) {
  return Array.from({ length: sessionCount }, () => createSession(overrides));
}

/** Returns a function that lists the keys written to `storage` since this call. */
export function trackWrittenKeys(storage) {
  const setItem = jest.spyOn(storage, 'setItem');
  return () => setItem.mock.calls.map(([key]) => key);
}
