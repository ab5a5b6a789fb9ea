import { MAX_NOTE_LENGTH, MAX_REPS, type Exercise, type Session } from '../../types';
import { formatInteger } from '../../utils/formatNumber';
import { parseInteger, type ParsedInteger } from './parseInteger';

const MAX_MINUTES = 359;
const MAX_SECONDS = 59;

/** The form's fields. Numbers are kept as typed. */
export interface EntryValues {
  exercise: Exercise;
  reps: string;
  startedAt: Date;
  minutes: string;
  seconds: string;
  note: string;
}

export type EntryErrors = Partial<Record<keyof EntryValues, string>>;

/** Returns the record from which a new entry starts. It is not valid until it has reps. */
export function createManualSession(id: string, exercise: Exercise, now: Date): Session {
  const timestamp = now.toISOString();
  return {
    id,
    exercise,
    source: 'manual',
    reps: 0,
    rejected: 0,
    startedAt: timestamp,
    durationSec: null,
    strictness: null,
    camera: null,
    note: '',
    edited: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function getMinReps({ source }: Session): number {
  return source === 'camera' ? 0 : 1;
}

export function createEntryValues(session: Session): EntryValues {
  const { durationSec, exercise, note, reps, startedAt } = session;
  return {
    exercise,
    reps: reps < getMinReps(session) ? '' : String(reps),
    startedAt: new Date(startedAt),
    minutes: durationSec === null ? '' : String(Math.floor(durationSec / 60)),
    seconds: durationSec === null ? '' : String(durationSec % 60).padStart(2, '0'),
    note,
  };
}

function checkRange(
  { value, error }: ParsedInteger,
  label: string,
  minimum: number,
  maximum: number,
): string | undefined {
  const isOutOfRange = value !== null && (value < minimum || value > maximum);
  return isOutOfRange
    ? `${label} must be from ${formatInteger(minimum)} to ${formatInteger(maximum)}.`
    : error;
}

function validateDuration({ minutes, seconds }: EntryValues): EntryErrors {
  return {
    minutes: checkRange(parseInteger(minutes), 'Minutes', 0, MAX_MINUTES),
    seconds: checkRange(parseInteger(seconds), 'Seconds', 0, MAX_SECONDS),
  };
}

/** Returns a message for each invalid field that is editable on `session`. */
export function validateEntry(values: EntryValues, session: Session, now: Date): EntryErrors {
  const isRepsBlank = values.reps.trim() === '';
  const isNoteTooLong = values.note.trim().length > MAX_NOTE_LENGTH;
  return {
    reps: isRepsBlank
      ? 'Enter how many reps you did.'
      : checkRange(parseInteger(values.reps), 'Reps', getMinReps(session), MAX_REPS),
    startedAt: values.startedAt > now ? 'The date can’t be in the future.' : undefined,
    note: isNoteTooLong
      ? `Keep the note to ${formatInteger(MAX_NOTE_LENGTH)} characters.`
      : undefined,
    ...(session.source === 'manual' && validateDuration(values)),
  };
}

function parseDuration(values: EntryValues): number | null {
  const minutes = parseInteger(values.minutes).value;
  const seconds = parseInteger(values.seconds).value;
  return minutes === null && seconds === null ? null : (minutes ?? 0) * 60 + (seconds ?? 0);
}

/** Returns `session` with the valid `values` applied, or `session` itself if nothing changed. */
export function applyEntry(values: EntryValues, session: Session, now: Date): Session {
  const updated: Session = {
    ...session,
    reps: parseInteger(values.reps).value ?? session.reps,
    note: values.note.trim(),
    ...(session.source === 'manual' && {
      exercise: values.exercise,
      durationSec: parseDuration(values),
    }),
  };
  const hasChanged =
    values.startedAt.getTime() !== Date.parse(session.startedAt) ||
    (['reps', 'note', 'exercise', 'durationSec'] as const).some(
      field => updated[field] !== session[field],
    );
  if (!hasChanged) {
    return session;
  }
  return {
    ...updated,
    startedAt: values.startedAt.toISOString(),
    edited: session.source === 'camera',
    updatedAt: now.toISOString(),
  };
}
