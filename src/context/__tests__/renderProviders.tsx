import { act, renderHook } from '@testing-library/react-native';

import { DataProviders, ServicesProvider } from '..';
import { createStorageEntries } from '../../../dev/sampleData';
import { openStore } from '../../storage/__tests__/storeHelpers';

/** Renders `useHook` inside all providers, over a store that has loaded `entries`. */
export async function renderInProviders(useHook, entries = createStorageEntries({})) {
  const { storage, store, data } = await openStore(entries);
  const services = { store };
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <DataProviders initialData={data}>{children}</DataProviders>
    </ServicesProvider>
  );
  return { storage, ...renderHook(useHook, { wrapper }) };
}

/** Runs `action` while `storage` fails writes, and asserts that it rejects. */
export async function expectFailedWrite(storage, action) {
  storage.shouldFailWrites = true;
  await act(() => expect(action()).rejects.toThrow('Write rejected'));
  storage.shouldFailWrites = false;
}

export function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}
