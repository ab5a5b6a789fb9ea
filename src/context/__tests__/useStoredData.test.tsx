import { act, renderHook, renderHookAsync } from '@testing-library/react-native';

import { ServicesProvider, useStoredData } from '..';
import { MemoryStorage } from '../../../dev/MemoryStorage';
import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { createStore } from '../../storage/Store';

const sessions = [createSession()];

function createWrapper(storage) {
  const services = { store: createStore(storage) };
  return ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>;
}

function renderStoredData(storage) {
  return renderHookAsync(useStoredData, { wrapper: createWrapper(storage) });
}

async function renderFailedLoad() {
  const storage = new MemoryStorage(createStorageEntries({ sessions }));
  storage.shouldFailReads = true;
  return { storage, ...(await renderStoredData(storage)) };
}

it('is loading until the data has been read', async () => {
  const wrapper = createWrapper(new MemoryStorage(createStorageEntries({ sessions })));

  const { result } = renderHook(useStoredData, { wrapper });

  expect(result.current).toEqual({ status: 'loading' });
  await act(async () => {});
  expect(result.current).toMatchObject({ status: 'loaded', data: { sessions } });
});

it('reads the storage once', async () => {
  const storage = new MemoryStorage();
  jest.spyOn(storage, 'getAllKeys');
  const { rerenderAsync } = await renderStoredData(storage);

  await rerenderAsync();

  expect(storage.getAllKeys).toHaveBeenCalledTimes(1);
});

it('fails as unreadable when a read rejects', async () => {
  const { result } = await renderFailedLoad();

  expect(result.current).toMatchObject({ status: 'failed', reason: 'unreadable' });
});

it('fails as newerSchema for data from a later release', async () => {
  const storage = new MemoryStorage(createStorageEntries({ settings: { schemaVersion: 2 } }));

  const { result } = await renderStoredData(storage);

  expect(result.current).toMatchObject({ status: 'failed', reason: 'newerSchema' });
});

it('loads on a retry that follows a failed retry', async () => {
  const { result, storage } = await renderFailedLoad();
  await act(async () => result.current.retry());
  storage.shouldFailReads = false;

  await act(async () => result.current.retry());

  expect(result.current).toMatchObject({ status: 'loaded', data: { sessions } });
});
