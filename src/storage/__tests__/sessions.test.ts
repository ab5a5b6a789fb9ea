import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { createSessions, openStore, reloadData } from './storeHelpers';

describe('saveSession', () => {
  it('stores sessions as a plain JSON array under "sessions"', async () => {
    const { storage, store } = await openStore();
    const session = createSession();

    await store.saveSession(session);

    expect(JSON.parse(storage.getEntries().sessions)).toEqual([session]);
  });

  it('replaces the session that has the same id', async () => {
    const [first, second] = createSessions(2);
    const { storage, store } = await openStore(createStorageEntries({ sessions: [first, second] }));

    await store.saveSession({ ...first, reps: 99 });

    expect((await reloadData(storage)).sessions).toEqual([{ ...first, reps: 99 }, second]);
  });

  it('stores one record for two simultaneous saves of a session', async () => {
    const { storage, store } = await openStore();
    const session = createSession();

    await Promise.all([store.saveSession(session), store.saveSession(session)]);

    expect(JSON.parse(storage.getEntries().sessions)).toEqual([session]);
  });

  it('keeps every session of simultaneous saves', async () => {
    const { storage, store } = await openStore();
    const sessions = createSessions(5);

    await Promise.all(sessions.map(store.saveSession));

    expect((await reloadData(storage)).sessions).toEqual(sessions);
  });

  it('stores one record when a failed save is retried', async () => {
    const { storage, store } = await openStore();
    const session = createSession();
    storage.shouldFailWrites = true;
    await expect(store.saveSession(session)).rejects.toThrow('Write rejected');
    storage.shouldFailWrites = false;

    await store.saveSession(session);

    expect(JSON.parse(storage.getEntries().sessions)).toEqual([session]);
  });

  it('omits a session whose save failed from later writes', async () => {
    const { storage, store } = await openStore();
    const [failed, saved] = createSessions(2);
    storage.shouldFailWrites = true;
    await expect(store.saveSession(failed)).rejects.toThrow('Write rejected');
    storage.shouldFailWrites = false;

    await store.saveSession(saved);

    expect((await reloadData(storage)).sessions).toEqual([saved]);
  });

  it('does not store unknown fields', async () => {
    const { storage, store } = await openStore();
    const session = createSession();

    await store.saveSession({ ...session, attempts: [{ peakDepthPct: 104 }] });

    expect((await reloadData(storage)).sessions).toEqual([session]);
  });

  it.each([
    ['0 reps', { reps: 0 }],
    ['9,999 reps', { reps: 9999 }],
    ['no duration', { source: 'manual', durationSec: null }],
    ['a future date', { startedAt: '2099-01-01T00:00:00.000Z' }],
    ['a date before 1970', { startedAt: '1965-06-01T00:00:00.000Z' }],
    ['a createdAt before startedAt', { createdAt: '2020-01-01T00:00:00.000Z' }],
    ['a note of 200 UTF-16 units', { note: '💪'.repeat(100) }],
    ['a note with joined emoji', { note: '🏋🏽‍♀️ 🇵🇹' }],
    ['a note with newlines, tabs and quotes', { note: 'a\nb\r\n\t"c" \\u0041' }],
    ['a right-to-left note', { note: '\u200Fتمرين جيد אימון טוב' }],
  ])('round-trips %s', async (_description, overrides) => {
    const { storage, store } = await openStore();
    const session = createSession(overrides);

    await store.saveSession(session);

    expect((await reloadData(storage)).sessions).toEqual([session]);
  });

  it.each([
    ['id', ''],
    ['exercise', 'plank'],
    ['reps', -1],
    ['reps', 10_000],
    ['reps', 2.5],
    ['reps', NaN],
    ['rejected', -1],
    ['durationSec', -1],
    ['durationSec', 1.5],
    ['startedAt', '2026-02-30T00:00:00.000Z'],
    ['note', `${'💪'.repeat(100)}!`],
  ])('rejects an invalid %s and writes nothing (case %#)', async (field, value) => {
    const { storage, store } = await openStore({});

    await expect(store.saveSession({ ...createSession(), [field]: value })).rejects.toThrow(field);

    expect(storage.getEntries()).toEqual({});
  });

  it('replaces control characters and unpaired surrogates in a note', async () => {
    const { store } = await openStore();

    const record = await store.saveSession(createSession({ note: 'a\u0001b\uD83D' }));

    expect(record.note).toBe('a\uFFFDb\uFFFD');
  });
});

describe('deleteSession', () => {
  it('persists the deletion at once', async () => {
    const sessions = createSessions(2);
    const { storage, store } = await openStore(createStorageEntries({ sessions }));

    await store.deleteSession(sessions[0].id);

    expect((await reloadData(storage)).sessions).toEqual([sessions[1]]);
  });

  it('resolves with the session, and with null when repeated', async () => {
    const session = createSession();
    const { store } = await openStore(createStorageEntries({ sessions: [session] }));

    const results = await Promise.all([session.id, session.id].map(store.deleteSession));

    expect(results).toEqual([session, null]);
  });
});

describe('restoreSessions', () => {
  const sessions = createSessions(2);
  const ids = sessions.map(session => session.id);

  async function openStoreAfterDeletes() {
    const { storage, store } = await openStore(createStorageEntries({ sessions }));
    await Promise.all(ids.map(store.deleteSession));
    return { storage, store };
  }

  it('restores only the requested records, unchanged', async () => {
    const { storage, store } = await openStoreAfterDeletes();

    await store.restoreSessions([ids[1]]);

    expect((await reloadData(storage)).sessions).toEqual([sessions[1]]);
  });

  it('restores each record once when repeated', async () => {
    const { storage, store } = await openStoreAfterDeletes();

    await Promise.all([store.restoreSessions(ids), store.restoreSessions(ids)]);

    expect(JSON.parse(storage.getEntries().sessions)).toEqual(sessions);
  });

  it('restores nothing when queued after deleteAll', async () => {
    const { storage, store } = await openStoreAfterDeletes();

    await Promise.all([store.deleteAll(), store.restoreSessions(ids)]);

    expect(storage.getEntries()).toEqual({});
  });
});
