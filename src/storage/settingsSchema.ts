import * as z from 'zod';

import { CAMERA_POSITIONS, STRICTNESS_LEVELS, type Settings } from '../types';

const SCHEMA_VERSION = 1;

export const DEFAULT_SETTINGS: Settings = {
  defaultStrictness: 'standard',
  defaultCamera: 'front',
  sound: true,
  haptics: true,
  restGrace: false,
  schemaVersion: SCHEMA_VERSION,
};

/** An invalid preference falls back to its default without affecting the others. */
export const settingsSchema: z.ZodType<Settings> = z.object({
  defaultStrictness: z.enum(STRICTNESS_LEVELS).catch(DEFAULT_SETTINGS.defaultStrictness),
  defaultCamera: z.enum(CAMERA_POSITIONS).catch(DEFAULT_SETTINGS.defaultCamera),
  sound: z.boolean().catch(DEFAULT_SETTINGS.sound),
  haptics: z.boolean().catch(DEFAULT_SETTINGS.haptics),
  restGrace: z.boolean().catch(DEFAULT_SETTINGS.restGrace),
  schemaVersion: z.int().min(1),
});

/** The data was written by a later release. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Stored schemaVersion ${schemaVersion} exceeds the supported version ${SCHEMA_VERSION}.`);
    this.name = 'NewerSchemaError';
  }
}

/** Returns the settings in `value`, or null if it is corrupt. Throws `NewerSchemaError`. */
export function parseSettings(value: unknown): Settings | null {
  const { data: settings = null } = settingsSchema.safeParse(value);
  if (settings !== null && settings.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(settings.schemaVersion);
  }
  return settings;
}
