import { MAX_REPS, type Session } from '../../src/types';
import type { StorageEntries } from '../MemoryStorage';
import { createLongHistory, createStorageEntries, createTypicalHistory } from '../sampleData';
import { createSession } from '../testing/sessionFactory';

function createDraftEntries(now: Date, overrides: Partial<Session>): StorageEntries {
  const draft = { session: createSession(overrides), savedAt: now.toISOString() };
  return createStorageEntries({ sessions: createTypicalHistory(now), draft });
}

/** In-memory storage contents, by label. */
export const DATASETS = {
  Empty: () => ({}),
  Typical: now => createStorageEntries({ sessions: createTypicalHistory(now) }),
  'Ten years, 100 sets': now => createStorageEntries({ sessions: createLongHistory(now, 100) }),
  'Ten years, 3650 sets': now => createStorageEntries({ sessions: createLongHistory(now, 3650) }),
  'Ten years, 36500 sets': now =>
    createStorageEntries({ sessions: createLongHistory(now, 36_500) }),
  'Largest numbers': now =>
    createStorageEntries({
      sessions: createTypicalHistory(now).map(session => ({ ...session, reps: MAX_REPS })),
    }),
  'Unsaved draft': now => createDraftEntries(now, { exercise: 'squat', reps: 14 }),
  'Largest draft': now =>
    createDraftEntries(now, { exercise: 'jack', reps: MAX_REPS, durationSec: MAX_REPS }),
  'Corrupt page': now => ({
    ...createStorageEntries({ sessions: createTypicalHistory(now) }),
    'sessions.1': '[{"id":',
  }),
  'Newer schema': () => createStorageEntries({ settings: { schemaVersion: 2 } }),
} satisfies Record<string, (now: Date) => StorageEntries>;
