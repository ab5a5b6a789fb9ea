import type { CameraPosition } from './camera';
import type { Exercise, Strictness } from './exercise';

export const SESSION_SOURCES = ['camera', 'manual'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

export const MAX_REPS = 9999;
export const MAX_NOTE_LENGTH = 200;

/** One saved set. All timestamps are ISO 8601 strings in UTC. */
export interface Session {
  /** UUID v4. */
  id: string;
  exercise: Exercise;
  source: SessionSource;
  reps: number;
  rejected: number;
  startedAt: string;
  durationSec: number | null;
  strictness: Strictness | null;
  camera: CameraPosition | null;
  note: string;
  /** True for a camera session whose values the user changed. */
  edited: boolean;
  createdAt: string;
  updatedAt: string;
}

/** An unsaved camera session. It contains no pose data. */
export interface Draft {
  session: Session;
  /** ISO 8601 time of the last write, from which the draft expires. */
  savedAt: string;
}
