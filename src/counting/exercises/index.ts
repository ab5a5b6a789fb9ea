import type { Exercise } from '../../types';
import type { ExerciseRules } from './exerciseRules';
import { JACK_RULES } from './jack';
import { PUSHUP_RULES } from './pushup';
import { SQUAT_RULES } from './squat';

export type { ExerciseRules, Reading, Signals } from './exerciseRules';

export const EXERCISE_RULES: Record<Exercise, ExerciseRules> = {
  pushup: PUSHUP_RULES,
  squat: SQUAT_RULES,
  jack: JACK_RULES,
};
