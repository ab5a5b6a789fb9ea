import { EXERCISES, type Exercise, type ExerciseFilter } from '../types';

/** Reps per exercise. */
export type RepTotals = Record<Exercise, number>;

export function createRepTotals(): RepTotals {
  return { pushup: 0, squat: 0, jack: 0 };
}

/** Returns `totals` with 0 for each exercise that `filter` excludes. */
export function filterRepTotals(totals: RepTotals, filter: ExerciseFilter): RepTotals {
  return filter === 'all' ? totals : { ...createRepTotals(), [filter]: totals[filter] };
}

/** Returns the sum of the exercises that `filter` includes. */
export function sumReps(totals: RepTotals, filter: ExerciseFilter): number {
  return filter === 'all'
    ? EXERCISES.reduce((sum, exercise) => sum + totals[exercise], 0)
    : totals[filter];
}
