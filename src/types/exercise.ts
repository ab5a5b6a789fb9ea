export const EXERCISES = ['pushup', 'squat', 'jack'] as const;
export type Exercise = (typeof EXERCISES)[number];

/** One exercise, or `'all'` for no filtering. */
export type ExerciseFilter = Exercise | 'all';

/** Ordered from the least to the most demanding. */
export const STRICTNESS_LEVELS = ['forgiving', 'standard', 'strict'] as const;
export type Strictness = (typeof STRICTNESS_LEVELS)[number];
