import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../settingsSchema';
import { createStore } from '../Store';
import { FaultyStorage } from './FaultyStorage';
import { createSessions } from './storeHelpers';

const storedSessions = createSessions(2001);
/** Operations reuse a few ids, so that retries, edits and deletes of one session are frequent. */
const targetSessions = [...storedSessions.slice(0, 4), ...createSessions(4)];

function createTwoPages(secondPageLength) {
  return {
    settings: JSON.stringify(DEFAULT_SETTINGS),
    sessions: JSON.stringify(storedSessions.slice(0, 2)),
    'sessions.1': JSON.stringify(storedSessions.slice(2, 2 + secondPageLength)),
  };
}

const faultArbitrary = fc.record({
  writeIndex: fc.constantFrom(0, 0, 0, 1, 1, 2, 3, 4),
  isApplied: fc.boolean(),
  isKill: fc.boolean(),
});

const stepArbitrary = fc.record({
  type: fc.oneof(
    { weight: 6, arbitrary: fc.constant('save') },
    { weight: 6, arbitrary: fc.constantFrom('delete', 'undo') },
    { weight: 4, arbitrary: fc.constantFrom('settings', 'restart', 'deleteAll') },
  ),
  session: fc.constantFrom(...targetSessions),
  changes: fc.record({ reps: fc.nat(9999), note: fc.string({ unit: 'grapheme', maxLength: 10 }) }),
  settings: fc.record({ sound: fc.boolean(), restGrace: fc.boolean() }),
  fault: fc.option(faultArbitrary, { freq: 2 }),
});

/** Returns the sessions of `data` by id, and its settings under `settings`. */
function indexData(data) {
  return new Map(data.sessions.map(session => [session.id, session])).set(
    'settings',
    data.settings,
  );
}

/**
 * Starts an app on `storage`. `allowedValues` lists, per key of `indexData`, the last acknowledged
 * value followed by any unacknowledged ones. `undefined` stands for an absent session.
 */
async function launchApp(storage) {
  const store = createStore(storage);
  const data = await store.load();
  const allowedValues = new Map([...indexData(data)].map(([key, value]) => [key, [value]]));
  return { store, data, allowedValues, deletedSessions: new Map() };
}

function getAllowedValues(app, key) {
  return app.allowedValues.get(key) ?? [undefined];
}

/** Returns the store call for `step`, and the `[key, value]` updates that it requests. */
function planStep({ store, allowedValues, deletedSessions }, step) {
  const session = { ...step.session, ...step.changes };
  switch (step.type) {
    case 'save':
      return [() => store.saveSession(session), [[session.id, session]]];
    case 'delete':
      return [() => store.deleteSession(session.id), [[session.id, undefined]]];
    case 'undo':
      return [
        () => store.restoreSessions(targetSessions.map(({ id }) => id)),
        [...deletedSessions],
      ];
    case 'settings':
      return [
        () => store.updateSettings(step.settings),
        [['settings', { ...DEFAULT_SETTINGS, ...step.settings }]],
      ];
    case 'deleteAll':
      return [
        store.deleteAll,
        [...allowedValues.keys()].map(key => [
          key,
          key === 'settings' ? DEFAULT_SETTINGS : undefined,
        ]),
      ];
  }
}

function recordAcknowledgedUpdate(app, step, [key, value]) {
  const [previousValue] = getAllowedValues(app, key);
  if (step.type !== 'delete') {
    app.deletedSessions.delete(key);
    app.allowedValues.set(key, [value]);
  } else if (previousValue !== undefined) {
    app.deletedSessions.set(key, previousValue);
    app.allowedValues.set(key, [value]);
  }
}

async function runStep(storage, app, step) {
  const [operation, updates] = planStep(app, step);
  const outcome = await storage.runWithFault(step.fault, operation);
  for (const [key, value] of updates) {
    if (outcome === 'acknowledged') {
      recordAcknowledgedUpdate(app, step, [key, value]);
    } else {
      app.allowedValues.set(key, [...getAllowedValues(app, key), value]);
    }
  }
  return outcome;
}

function countStoredRecords(storage) {
  return Object.entries(storage.getEntries())
    .filter(([key]) => key.startsWith('sessions'))
    .reduce((count, [, page]) => count + JSON.parse(page).length, 0);
}

async function restartAndVerify(storage, previousApp) {
  const app = await launchApp(storage);
  const values = indexData(app.data);
  const keys = new Set([...values.keys(), ...previousApp.allowedValues.keys()]);
  const unexpectedKeys = [...keys].filter(
    key =>
      !getAllowedValues(previousApp, key).some(value => isDeepStrictEqual(value, values.get(key))),
  );
  expect(unexpectedKeys).toEqual([]);
  // A duplicate or a hidden page would be stored but not loaded.
  expect(app.data.sessions.length).toBe(countStoredRecords(storage));
  if (app.data.sessions.length > 0) {
    expect(Object.keys(storage.getEntries())).toContain('settings');
  }
  return app;
}

it.each([
  ['a fresh install', {}, 100],
  ['two short pages', createTwoPages(2), 150],
  ['a nearly full second page', createTwoPages(1999), 12],
])(
  'keeps each acknowledged change exactly once through failures and kills, from %s',
  async (_description, entries, numRuns) => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const storage = new FaultyStorage(entries);
      let app = await launchApp(storage);
      for (const step of steps) {
        if (step.type === 'restart' || (await runStep(storage, app, step)) === 'killed') {
          app = await restartAndVerify(storage, app);
        }
      }
      await restartAndVerify(storage, app);
    });

    await fc.assert(property, { seed: 1, numRuns });
  },
  60_000,
);
