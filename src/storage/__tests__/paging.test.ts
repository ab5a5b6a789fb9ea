import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { normalizeSession } from '../sessionSchema';
import { createSessions, openStore, reloadData, trackWrittenKeys } from './storeHelpers';

describe('paging', () => {
  const sessions = createSessions(4001);
  const threePages = createStorageEntries({ sessions });

  it('stores record 2,000 in "sessions" and record 2,001 in "sessions.1"', async () => {
    const { storage, store } = await openStore(
      createStorageEntries({ sessions: sessions.slice(0, 1999) }),
    );
    const getWrittenKeys = trackWrittenKeys(storage);

    await store.saveSession(createSession());
    await store.saveSession(createSession());

    expect(getWrittenKeys()).toEqual(['sessions', 'sessions.1']);
  });

  it.each([
    ['a save', store => store.saveSession(createSession()), 'sessions.2'],
    ['an edit', store => store.saveSession({ ...sessions[2000], reps: 1 }), 'sessions.1'],
    ['a delete', store => store.deleteSession(sessions[0].id), 'sessions'],
  ])('writes one key for %s', async (_description, applyChange, expectedKey) => {
    const { storage, store } = await openStore(threePages);
    const getWrittenKeys = trackWrittenKeys(storage);

    await applyChange(store);

    expect(getWrittenKeys()).toEqual([expectedKey]);
  });

  it('writes one key to restore records that were deleted from different pages', async () => {
    const { storage, store } = await openStore(threePages);
    const ids = [sessions[0].id, sessions[2000].id];
    await Promise.all(ids.map(store.deleteSession));
    const getWrittenKeys = trackWrittenKeys(storage);

    await store.restoreSessions(ids);

    expect(getWrittenKeys()).toEqual(['sessions.2']);
  });

  it('loads the pages after a missing one, in numeric order', async () => {
    const [first, second] = sessions;

    const { data } = await openStore({
      'sessions.10': JSON.stringify([second]),
      'sessions.2': JSON.stringify([first]),
    });

    expect(data.sessions).toEqual([first, second]);
  });

  it('stores one record when a rejected write created a page and the save is retried', async () => {
    const { storage, store } = await openStore(
      createStorageEntries({ sessions: sessions.slice(0, 2000) }),
    );
    const session = createSession();
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await storage.setItem(key, value);
      throw new Error('Rejected after the write.');
    });
    await expect(store.saveSession(session)).rejects.toThrow('Rejected after the write.');
    await store.deleteSession(sessions[0].id);

    await store.saveSession(session);

    const pages = Object.values(storage.getEntries());
    expect(pages.filter(page => page.includes(session.id))).toHaveLength(1);
  });
});

describe("Android's read limit", () => {
  it('is exceeded by 8,000 sessions in one value', async () => {
    const entries = { sessions: JSON.stringify(createSessions(8000)) };

    await expect(openStore(entries)).rejects.toThrow('exceeds 2097152 bytes');
  });

  it.each([
    ['3-byte characters', '語'],
    ['control characters', '\u0001'],
    ['unpaired surrogates', '\uD83D'],
  ])('is not exceeded by a full page with notes of 200 %s', async (_description, character) => {
    const largestRecord = normalizeSession(
      createSession({
        reps: 9999,
        rejected: Number.MAX_SAFE_INTEGER,
        durationSec: Number.MAX_SAFE_INTEGER,
        strictness: 'forgiving',
        note: character.repeat(200),
      }),
    );
    const sessions = createSessions(2000).map(({ id }) => ({ ...largestRecord, id }));

    const { data } = await openStore(createStorageEntries({ sessions }));

    expect(data.sessions).toHaveLength(2000);
  });
});

describe('deleteAll', () => {
  const entries = {
    ...createStorageEntries({
      sessions: createSessions(2),
      settings: { sound: false },
      draft: { session: createSession(), savedAt: new Date().toISOString() },
    }),
    'sessions.1': '[{"id":',
    'sessions.7': JSON.stringify(createSessions(1)),
  };

  it('removes every key, including corrupt and non-contiguous pages', async () => {
    const { storage, store } = await openStore(entries);

    await store.deleteAll();

    expect(storage.getEntries()).toEqual({});
  });

  it('leaves no deleted session or setting for a later write to restore', async () => {
    const { storage, store } = await openStore(entries);
    const session = createSession();
    await store.deleteAll();

    await store.saveSession(session);

    expect(await reloadData(storage)).toMatchObject({
      sessions: [session],
      settings: { sound: true },
    });
  });
});
