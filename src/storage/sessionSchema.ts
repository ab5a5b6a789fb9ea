import * as z from 'zod';

import {
  CAMERA_POSITIONS,
  EXERCISES,
  MAX_NOTE_LENGTH,
  MAX_REPS,
  SESSION_SOURCES,
  STRICTNESS_LEVELS,
  type Session,
} from '../types';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Compiled, because every stored record is validated at launch. */
export const sessionSchema: z.ZodType<Session, Session> = z.compile(
  z.object({
    id: z.string().min(1),
    exercise: z.enum(EXERCISES),
    source: z.enum(SESSION_SOURCES),
    reps: z.int().min(0).max(MAX_REPS),
    rejected: z.int().min(0),
    startedAt: z.iso.datetime(),
    durationSec: z.int().min(0).nullable(),
    strictness: z.enum(STRICTNESS_LEVELS).nullable(),
    camera: z.enum(CAMERA_POSITIONS).nullable(),
    // `max` counts code points, whereas the `maxLength` of a TextInput counts UTF-16 units.
    note: z
      .string()
      .refine(note => note.length <= MAX_NOTE_LENGTH, `Exceeds ${MAX_NOTE_LENGTH} UTF-16 units`),
    edited: z.boolean(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  }),
);

/**
 * Replaces the characters that JSON encodes as 6-byte escapes: unpaired surrogates and
 * unprintable control characters. Every other UTF-16 unit takes at most 3 bytes.
 */
function replaceUnprintableCharacters(note: string): string {
  return Array.from(note, character =>
    JSON.stringify(character).startsWith('"\\u') ? REPLACEMENT_CHARACTER : character,
  ).join('');
}

/** Returns `session` as it is stored, without unknown fields. Throws if a field is invalid. */
export function normalizeSession(session: Session): Session {
  return sessionSchema.parse({ ...session, note: replaceUnprintableCharacters(session.note) });
}
