import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { DRAFT_KEY, SETTINGS_KEY, getPageKey } from '../src/storage/keys';
import { PAGE_CAPACITY } from '../src/storage/SessionPages';
import { DEFAULT_SETTINGS } from '../src/storage/settingsSchema';
import { EXERCISES, type Draft, type Exercise, type Session, type Settings } from '../src/types';
import type { StorageEntries } from './MemoryStorage';
import { createSession, createSessionId } from './testing/sessionFactory';

interface StorageContents {
  sessions?: readonly Session[];
  settings?: Partial<Settings>;
  draft?: Draft;
}

/** Returns an integer from 0 to `limit - 1`. */
type RandomInteger = (limit: number) => number;

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const TEN_YEARS_MS = 3650 * DAY_MS;
/** Keeps sample ids distinct from the default ids of `createSession`. */
const FIRST_SEQUENCE_NUMBER = 1_000_000_000;

const MIN_REPS: Record<Exercise, number> = { pushup: 14, squat: 22, jack: 45 };
const SECONDS_PER_REP: Record<Exercise, number> = { pushup: 2.3, squat: 2.6, jack: 1.05 };
const NOTES = [
  'Before breakfast.',
  'Slow on the way down, quick on the way up.',
  'Hotel room, not much space.',
  'Felt strong today 💪',
  'Legs still sore from the hike.\nKept it easy.',
];

const TYPICAL_DAY_COUNT = 73;
const START_HOURS = [7.24, 12.6, 18.7];
/** In days before today. Leaves a current streak of 12, a longest of 19 and chart page 5 empty. */
const INACTIVE_DAYS = [12, 13, 14, 34, 35, 36, 37, 38, 39, 40, 41, 50, 58, 66];
/** The sets of particular days, by days before today. They include the three personal bests. */
const FIXED_SETS: Partial<Record<number, Partial<Session>[]>> = {
  0: [
    { exercise: 'pushup', reps: 11, source: 'manual' },
    { exercise: 'squat', reps: 25, source: 'camera', edited: false },
    {
      exercise: 'pushup',
      reps: 31,
      source: 'camera',
      edited: false,
      rejected: 3,
      note: 'Park, after the run. Last five were slow.',
    },
  ],
  1: [
    { exercise: 'squat', reps: 40, source: 'camera', edited: true },
    { exercise: 'jack', reps: 80, source: 'camera', edited: false },
  ],
  4: [{ exercise: 'pushup' }, { exercise: 'squat', reps: 48 }, { exercise: 'jack' }],
  5: [{ exercise: 'pushup' }, { exercise: 'jack', reps: 120 }],
};

/** Returns a Lehmer generator with a fixed seed. */
function createRandomInteger(): RandomInteger {
  let state = 20_260_101;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function createRandomSession(
  getRandomInteger: RandomInteger,
  index: number,
  overrides: Partial<Session>,
): Session {
  const {
    exercise = EXERCISES[getRandomInteger(EXERCISES.length)],
    source = getRandomInteger(7) === 0 ? 'manual' : 'camera',
    reps = MIN_REPS[exercise] + getRandomInteger(MIN_REPS[exercise]),
  } = overrides;
  const isCamera = source === 'camera';
  const hasDuration = isCamera || getRandomInteger(2) === 0;
  return createSession({
    id: createSessionId(FIRST_SEQUENCE_NUMBER + index),
    exercise,
    source,
    reps,
    rejected: isCamera ? getRandomInteger(4) : 0,
    durationSec: hasDuration ? Math.round(reps * SECONDS_PER_REP[exercise]) : null,
    note: getRandomInteger(6) === 0 ? NOTES[getRandomInteger(NOTES.length)] : '',
    edited: isCamera && getRandomInteger(15) === 0,
    ...overrides,
  });
}

/** Today's times are scaled to the elapsed part of the day, so that none is after `now`. */
function getStartTime(now: Date, daysAgo: number, hour: number): string {
  const dayStartMs = startOfDay(subDays(now, daysAgo)).getTime();
  const elapsedFraction = Math.min(1, (now.getTime() - dayStartMs) / (19 * HOUR_MS));
  return new Date(dayStartMs + hour * HOUR_MS * elapsedFraction).toISOString();
}

/** Returns about 150 sets over the ten weeks up to `now`, oldest first. */
export function createTypicalHistory(now: Date): Session[] {
  const getRandomInteger = createRandomInteger();
  const sets: Partial<Session>[] = [];
  for (let daysAgo = TYPICAL_DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const setCount = INACTIVE_DAYS.includes(daysAgo) ? 0 : 2 + getRandomInteger(2);
    const daySets = FIXED_SETS[daysAgo] ?? Array.from({ length: setCount }, () => ({}));
    daySets.forEach((set, setIndex) => {
      const hour = START_HOURS[setIndex] - getRandomInteger(45) / 60;
      sets.push({ ...set, startedAt: getStartTime(now, daysAgo, hour) });
    });
  }
  return sets.map((set, index) => createRandomSession(getRandomInteger, index, set));
}

/**
 * Returns `sessionCount` sets over the ten years up to `now`, in order of creation.
 * One in ten is back-dated by up to 30 days.
 */
export function createLongHistory(now: Date, sessionCount: number): Session[] {
  const getRandomInteger = createRandomInteger();
  return Array.from({ length: sessionCount }, (_, index) => {
    const createdAtMs = now.getTime() - TEN_YEARS_MS * (1 - (index + 1) / sessionCount);
    const backdatedMs = getRandomInteger(10) === 0 ? getRandomInteger(30 * 24) * HOUR_MS : 0;
    const createdAt = new Date(createdAtMs).toISOString();
    return createRandomSession(getRandomInteger, index, {
      startedAt: new Date(createdAtMs - backdatedMs).toISOString(),
      createdAt,
      updatedAt: createdAt,
    });
  });
}

/** Encodes the arguments as the `Store` does. `settings` is merged with the defaults. */
export function createStorageEntries({
  sessions = [],
  settings,
  draft,
}: StorageContents): StorageEntries {
  const entries: StorageEntries = {
    [SETTINGS_KEY]: JSON.stringify({ ...DEFAULT_SETTINGS, ...settings }),
  };
  for (let pageIndex = 0; pageIndex * PAGE_CAPACITY < sessions.length; pageIndex++) {
    const records = sessions.slice(pageIndex * PAGE_CAPACITY, (pageIndex + 1) * PAGE_CAPACITY);
    entries[getPageKey(pageIndex)] = JSON.stringify(records);
  }
  if (draft !== undefined) {
    entries[DRAFT_KEY] = JSON.stringify(draft);
  }
  return entries;
}
