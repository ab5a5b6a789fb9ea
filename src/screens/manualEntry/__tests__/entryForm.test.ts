import { createSession } from '../../../../dev/testing/sessionFactory';
import { applyEntry, createEntryValues, validateEntry } from '../entryForm';

const NOW = new Date('2027-01-14T19:00:00Z');
const MANUAL = createSession({ source: 'manual', startedAt: '2027-01-14T08:00:12.345Z' });
const CAMERA = createSession({ source: 'camera', startedAt: '2027-01-14T08:00:12.345Z' });

function listInvalidFields(session, changes) {
  const errors = validateEntry({ ...createEntryValues(session), ...changes }, session, NOW);
  return Object.keys(errors).filter(field => errors[field] !== undefined);
}

function applyChanges(session, changes) {
  return applyEntry({ ...createEntryValues(session), ...changes }, session, NOW);
}

describe('validateEntry', () => {
  it.each([
    ['reps', '1'],
    ['reps', '9999'],
    ['minutes', '359'],
    ['seconds', '59'],
    ['startedAt', NOW],
    ['note', 'a'.repeat(200)],
  ])('accepts %s at the limit %s', (field, value) => {
    expect(listInvalidFields(MANUAL, { [field]: value })).toEqual([]);
  });

  it.each([
    ['reps', ''],
    ['reps', '0'],
    ['reps', '10000'],
    ['minutes', '360'],
    ['minutes', '1.5'],
    ['seconds', '60'],
    ['startedAt', new Date(NOW.getTime() + 1)],
    ['note', 'a'.repeat(201)],
  ])('rejects %s of %j', (field, value) => {
    expect(listInvalidFields(MANUAL, { [field]: value })).toEqual([field]);
  });

  it('accepts 0 reps for a camera session', () => {
    expect(listInvalidFields(CAMERA, { reps: '0' })).toEqual([]);
  });

  it('does not validate the read-only duration of a camera session', () => {
    expect(listInvalidFields({ ...CAMERA, durationSec: 30_000 }, {})).toEqual([]);
  });
});

describe('applyEntry', () => {
  it.each([
    ['', '', null],
    ['2', '', 120],
    ['', '45', 45],
    ['0', '0', 0],
    [' 01', '05 ', 65],
  ])('converts %j minutes and %j seconds to %j', (minutes, seconds, expected) => {
    expect(applyChanges(MANUAL, { minutes, seconds }).durationSec).toBe(expected);
  });

  it.each([{ reps: '11' }, { note: 'Slow' }, { startedAt: NOW }])(
    'marks a camera session edited after %j',
    changes => {
      expect(applyChanges(CAMERA, changes)).toMatchObject({
        edited: true,
        updatedAt: NOW.toISOString(),
      });
    },
  );

  it('returns a camera session unchanged when the same value is retyped', () => {
    expect(applyChanges(CAMERA, { reps: ' 010' })).toBe(CAMERA);
  });

  it('does not mark a manual session edited', () => {
    expect(applyChanges(MANUAL, { reps: '11' }).edited).toBe(false);
  });

  it('keeps the exercise and duration of a camera session', () => {
    expect(applyChanges(CAMERA, { exercise: 'jack', minutes: '9' })).toBe(CAMERA);
  });
});
