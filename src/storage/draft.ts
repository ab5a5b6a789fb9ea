import * as z from 'zod';

import type { Draft, Session } from '../types';
import { normalizeSession, sessionSchema } from './sessionSchema';

const DRAFT_LIFETIME_MS = 30 * 60 * 1000;

const draftSchema: z.ZodType<Draft> = z.object({
  session: sessionSchema,
  savedAt: z.iso.datetime(),
});

/** Throws if a field of `session` is invalid. */
export function createDraft(session: Session, now: Date): Draft {
  return { session: normalizeSession(session), savedAt: now.toISOString() };
}

/** Returns the draft in `value`, or null if it is corrupt. */
export function parseDraft(value: unknown): Draft | null {
  return draftSchema.safeParse(value).data ?? null;
}

/** Returns true if `now` is more than 30 minutes after `savedAt`. */
export function isDraftExpired({ savedAt }: Pick<Draft, 'savedAt'>, now: Date): boolean {
  return now.getTime() - Date.parse(savedAt) > DRAFT_LIFETIME_MS;
}
