/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import { createSession } from '../../../dev/testing/sessionFactory';
import { openStore, reloadData } from './storeHelpers';

const MINUTE_MS = 60_000;
const SAVED_AT = '2026-03-10T18:00:00.000Z';
const session = createSession({ startedAt: '2026-03-10T17:59:00.000Z' });

function setMinutesSinceSave(minutes) {
  jest.setSystemTime(Date.parse(SAVED_AT) + minutes * MINUTE_MS);
}

async function openStoreWithDraft() {
  const { storage, store } = await openStore();
  await store.saveDraft(session);
  return { storage, store };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(SAVED_AT) }));
afterEach(() => jest.useRealTimers());

it('stores only the session fields and a timestamp', async () => {
  const { storage, store } = await openStore();

  await store.saveDraft({ ...session, joints: { nose: { x: 0.5, y: 0.1, c: 1 } } });

  expect(JSON.parse(storage.getEntries().draft)).toEqual({ session, savedAt: SAVED_AT });
});

it.each([29, 30])('loads a draft after %i minutes', async minutes => {
  const { storage } = await openStoreWithDraft();

  setMinutesSinceSave(minutes);

  expect((await reloadData(storage)).draft).toEqual({ session, savedAt: SAVED_AT });
});

it('drops and removes a draft after 31 minutes', async () => {
  const { storage } = await openStoreWithDraft();

  setMinutesSinceSave(31);

  expect((await reloadData(storage)).draft).toBeNull();
  expect(storage.getEntries()).not.toHaveProperty('draft');
});

it('measures the expiry from the last write', async () => {
  const { storage, store } = await openStoreWithDraft();
  setMinutesSinceSave(20);
  await store.saveDraft({ ...session, reps: 11 });

  setMinutesSinceSave(49);

  expect((await reloadData(storage)).draft.session.reps).toBe(11);
});

it('keeps a draft when the clock is moved back', async () => {
  const { storage } = await openStoreWithDraft();

  setMinutesSinceSave(-120);

  expect((await reloadData(storage)).draft.session).toEqual(session);
});

it('keeps a draft when the time zone changes', async () => {
  setTimeZone('Pacific/Pago_Pago');
  const { storage } = await openStoreWithDraft();

  setTimeZone('Pacific/Kiritimati');

  expect((await reloadData(storage)).draft.session).toEqual(session);
});

it('drops a draft whose id is already saved', async () => {
  const { storage, store } = await openStoreWithDraft();

  await store.saveSession(session);

  expect(await reloadData(storage)).toMatchObject({ sessions: [session], draft: null });
});

it.each(['{"session":{"id"', `{"session":{},"savedAt":"${SAVED_AT}"}`])(
  'drops the corrupt draft %s without a notice',
  async draft => {
    const { data } = await openStore({ draft });

    expect(data).toMatchObject({ draft: null, hasUnreadableData: false });
  },
);

it('loads although an expired draft cannot be removed', async () => {
  const { storage } = await openStoreWithDraft();
  setMinutesSinceSave(31);

  storage.shouldFailWrites = true;

  expect((await reloadData(storage)).draft).toBeNull();
});

it('removes a draft whose write is still pending', async () => {
  const { storage, store } = await openStore({});

  await Promise.all([store.saveDraft(session), store.removeDraft()]);

  expect(storage.getEntries()).not.toHaveProperty('draft');
});
