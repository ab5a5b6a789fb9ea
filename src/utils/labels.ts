import type { CameraPosition, Exercise, SessionSource, Strictness } from '../types';

export const EXERCISE_LABELS: Record<Exercise, string> = {
  pushup: 'Push-ups',
  squat: 'Squats',
  jack: 'Jumping Jacks',
};

export const STRICTNESS_LABELS: Record<Strictness, string> = {
  forgiving: 'Forgiving',
  standard: 'Standard',
  strict: 'Strict',
};

export const STRICTNESS_DESCRIPTIONS: Record<Strictness, string> = {
  forgiving: 'Most of the way down and nearly straight is enough.',
  standard: 'Full depth and a clear lock-out.',
  strict: 'Only extra-deep, fully straightened reps count.',
};

export const CAMERA_LABELS: Record<CameraPosition, string> = { front: 'Front', rear: 'Rear' };

export const SOURCE_LABELS: Record<SessionSource, string> = { camera: 'Camera', manual: 'Manual' };

export const WRITE_FAILURE_MESSAGE = "Couldn't save — retry";
