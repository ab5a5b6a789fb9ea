import type { ManifestEntry } from './manifest';

const UNSCORED_GROUPS: ManifestEntry['group'][] = ['headOn', 'advisory'];

interface CountedCase {
  entry: ManifestEntry;
  reps: number;
}

interface ScoreTotals {
  scoredCases: number;
  correctCases: number;
  wrongReps: number;
  wrongPushupAndSquatReps: number;
  /** The wrong reps of cases that expect none. */
  falseReps: number;
}

/** Returns the miscount beyond the tolerance, or null for a case that is not scored. */
export function calculateRepError({ entry, reps }: CountedCase): number | null {
  const { expectedReps, toleranceReps, group } = entry;
  if (typeof expectedReps !== 'number' || UNSCORED_GROUPS.includes(group)) {
    return null;
  }
  return Math.max(0, Math.abs(reps - expectedReps) - (toleranceReps ?? 0));
}

function sumRepErrors(cases: readonly CountedCase[]): number {
  return cases.reduce((sum, counted) => sum + (calculateRepError(counted) ?? 0), 0);
}

export function calculateTotals(cases: readonly CountedCase[]): ScoreTotals {
  const errors = cases.map(calculateRepError);
  return {
    scoredCases: errors.filter(error => error !== null).length,
    correctCases: errors.filter(error => error === 0).length,
    wrongReps: sumRepErrors(cases),
    wrongPushupAndSquatReps: sumRepErrors(cases.filter(({ entry }) => entry.exercise !== 'jack')),
    falseReps: sumRepErrors(cases.filter(({ entry }) => entry.expectedReps === 0)),
  };
}
