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
    // `max` counts code points, whereas the form and the page size bound count UTF-16 units.
    note: z
      .string()
      .refine(note => note.length <= MAX_NOTE_LENGTH, `Exceeds ${MAX_NOTE_LENGTH} UTF-16 units`),
    edited: z.boolean(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  }),
);

/**
 * Returns true for an unpaired surrogate, which has no UTF-8 encoding, and for a control character
 * that JSON expands to 6 bytes. Every other UTF-16 unit is stored in at most 3 bytes.
 */
function isUnprintable(character: string): boolean {
  const isUnpairedSurrogate = /^[\uD800-\uDFFF]$/.test(character);
  return isUnpairedSurrogate || (character < ' ' && !'\t\n\r'.includes(character));
}

/** Returns `session` as it is stored, without unknown fields. Throws if a field is invalid. */
export function normalizeSession(session: Session): Session {
  const note = Array.from(session.note)
    .map(character => (isUnprintable(character) ? REPLACEMENT_CHARACTER : character))
    .join('');
  return sessionSchema.parse({ ...session, note });
}
