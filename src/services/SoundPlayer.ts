/** `milestone` marks every tenth rep; `best` marks passing the personal best. */
export const SOUND_NAMES = [
  'ready',
  'countdown',
  'start',
  'counted',
  'milestone',
  'rejected',
  'paused',
  'best',
] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

export interface SoundPlayer {
  /** Plays `name` without interrupting other audio. */
  playSound(name: SoundName): void;
}
