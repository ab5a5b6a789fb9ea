import type { CameraPosition } from './camera';
import type { Strictness } from './exercise';

export interface Settings {
  defaultStrictness: Strictness;
  defaultCamera: CameraPosition;
  sound: boolean;
  haptics: boolean;
  /** When true, one inactive day per Monday–Sunday week does not break a streak. */
  restGrace: boolean;
  schemaVersion: number;
}
