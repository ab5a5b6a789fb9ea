import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { DEFAULT_SETTINGS } from '../settingsSchema';
import { openStore, reloadData, trackWrittenKeys } from './storeHelpers';

describe('settings', () => {
  it('has defaults on a fresh install', async () => {
    const { data } = await openStore({});

    expect(data.settings).toEqual({
      defaultStrictness: 'standard',
      defaultCamera: 'front',
      sound: true,
      haptics: true,
      restGrace: false,
      schemaVersion: 1,
    });
  });

  it('keeps both of two simultaneous changes', async () => {
    const { storage, store } = await openStore();

    await Promise.all([{ sound: false }, { restGrace: true }].map(store.updateSettings));

    expect((await reloadData(storage)).settings).toMatchObject({ sound: false, restGrace: true });
  });

  it('omits a failed change from later writes', async () => {
    const { storage, store } = await openStore();
    storage.shouldFailWrites = true;
    await expect(store.updateSettings({ sound: false })).rejects.toThrow('Write rejected');
    storage.shouldFailWrites = false;

    await store.updateSettings({ haptics: false });

    expect((await reloadData(storage)).settings).toMatchObject({ sound: true, haptics: false });
  });

  it.each(['{"sound":fal', '[]', '7', '{"schemaVersion":"one"}'])(
    'falls back to the defaults for %s',
    async settings => {
      const { data } = await openStore({ settings });

      expect(data.settings).toEqual(DEFAULT_SETTINGS);
    },
  );

  it('keeps the valid preferences when one is invalid', async () => {
    const settings = { defaultCamera: 'side', restGrace: true };

    const { data } = await openStore(createStorageEntries({ settings }));

    expect(data.settings).toMatchObject({ defaultCamera: 'front', restGrace: true });
  });
});

describe('schemaVersion', () => {
  it('is not written by a launch', async () => {
    const { storage } = await openStore({});

    expect(storage.getEntries()).toEqual({});
  });

  it.each([
    ['saveSession', 'sessions'],
    ['saveDraft', 'draft'],
  ])('is written once, before the first %s', async (method, key) => {
    const { storage, store } = await openStore({});
    const getWrittenKeys = trackWrittenKeys(storage);

    await store[method](createSession());
    await store[method](createSession());

    expect(getWrittenKeys()).toEqual(['settings', key, key]);
  });

  it('is written again by the first save after deleteAll', async () => {
    const { storage, store } = await openStore();
    await store.deleteAll();

    await store.saveSession(createSession());

    expect(JSON.parse(storage.getEntries().settings).schemaVersion).toBe(1);
  });
});
