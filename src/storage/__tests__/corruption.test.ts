import { MemoryStorage } from '../../../dev/MemoryStorage';
import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { NewerSchemaError } from '../settingsSchema';
import { createStore } from '../Store';
import { createSessions, openStore } from './storeHelpers';

const [first, second] = createSessions(2);

describe.each([
  ['truncated JSON', JSON.stringify(createSessions(2)).slice(0, -40)],
  ['an object', '{"sessions":[]}'],
  ['null', 'null'],
])('a page that contains %s', (_description, corruptPage) => {
  it('is reported while the other pages load', async () => {
    const { data } = await openStore({
      sessions: corruptPage,
      'sessions.1': JSON.stringify([first]),
    });

    expect(data).toMatchObject({ sessions: [first], hasUnreadableData: true });
  });

  it('is preserved while a save starts the next page', async () => {
    const { storage, store } = await openStore({ sessions: corruptPage });

    await store.saveSession(first);

    expect(storage.getEntries()).toMatchObject({
      sessions: corruptPage,
      'sessions.1': JSON.stringify([first]),
    });
  });
});

describe.each([
  ['has an invalid field', { ...createSession(), reps: 'ten' }],
  ['lacks fields', { id: second.id }],
  ['repeats an id', { ...first, reps: 77 }],
  ['is null', null],
])('a record that %s', (_description, corruptRecord) => {
  const entries = { sessions: JSON.stringify([first, corruptRecord, second]) };

  it('is reported while the other records load', async () => {
    const { data } = await openStore(entries);

    expect(data).toMatchObject({ sessions: [first, second], hasUnreadableData: true });
  });

  it('is preserved by an edit, a delete and a save on its page', async () => {
    const { storage, store } = await openStore(entries);
    const edited = { ...first, reps: 5 };
    const added = createSession();

    await store.saveSession(edited);
    await store.deleteSession(second.id);
    await store.saveSession(added);

    expect(JSON.parse(storage.getEntries().sessions)).toEqual([edited, corruptRecord, added]);
  });
});

it('does not report a listed key that has no value', async () => {
  const storage = new MemoryStorage();
  jest.spyOn(storage, 'getAllKeys').mockResolvedValue(['sessions']);

  const data = await createStore(storage).load();

  expect(data).toMatchObject({ sessions: [], hasUnreadableData: false });
});

describe('a failed read', () => {
  const entries = createStorageEntries({ sessions: [first] });

  async function failLoad() {
    const storage = new MemoryStorage(entries);
    const store = createStore(storage);
    storage.shouldFailReads = true;
    await expect(store.load()).rejects.toThrow('Read rejected');
    storage.shouldFailReads = false;
    return { storage, store };
  }

  it.each([
    ['saveSession', second],
    ['deleteSession', first.id],
    ['restoreSessions', [first.id]],
    ['updateSettings', { sound: false }],
    ['saveDraft', second],
    ['removeDraft', undefined],
    ['deleteAll', undefined],
  ])('blocks %s', async (method, argument) => {
    const { storage, store } = await failLoad();

    await expect(store[method](argument)).rejects.toThrow('Store.load must succeed');

    expect(storage.getEntries()).toEqual(entries);
  });

  it('can be retried', async () => {
    const { store } = await failLoad();

    expect((await store.load()).sessions).toEqual([first]);
  });
});

describe('a newer schemaVersion', () => {
  const entries = { settings: '{"schemaVersion":2,"sound":{"volume":1}}', draft: '{"version":2}' };

  it('rejects the load with NewerSchemaError, whatever the other fields are', async () => {
    await expect(openStore(entries)).rejects.toBeInstanceOf(NewerSchemaError);
  });

  it('leaves the storage unchanged', async () => {
    const storage = new MemoryStorage(entries);
    const store = createStore(storage);

    await Promise.allSettled([store.load(), store.saveSession(first)]);

    expect(storage.getEntries()).toEqual(entries);
  });
});
