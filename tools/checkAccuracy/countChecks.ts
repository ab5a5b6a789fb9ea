import { countReps } from '../../src/counting/countReps';
import type { Strictness } from '../../src/types';
import type { ManifestEntry } from '../evaluate/manifest';
import { calculateRepError, calculateTotals } from '../evaluate/scoring';
import { checkAtLeast, checkAtMost, type Check } from './check';
import { filterByGroup, loadClipCases, sumCases, type ClipCase } from './clipCases';

/** The clips that end with the person walking to the phone. */
const WALKING_FILES = ['squat-04.mp4', 'squat-22.mp4'];

export function checkCounts(cases: readonly ClipCase[]): Check[] {
  const { correctCases, scoredCases, wrongPushupAndSquatReps, falseReps } = calculateTotals(cases);
  return [
    checkAtLeast(`Correct cases of ${scoredCases}`, correctCases, 53),
    checkAtMost('Wrong push-up and squat reps', wrongPushupAndSquatReps, 2),
    checkAtMost('False reps', falseReps, 0),
  ];
}

export async function checkFrameRate(
  entries: readonly ManifestEntry[],
  fps: number,
): Promise<Check> {
  const { correctCases } = calculateTotals(await loadClipCases(entries, { fps }));
  return checkAtLeast(`Correct cases at ${fps} fps`, correctCases, 52);
}

function countAtStrictness({ frames, config }: ClipCase, strictness: Strictness): number {
  return countReps(frames, { ...config, strictness }).reps;
}

function hasStrictnessInversion(clipCase: ClipCase): boolean {
  const { reps } = clipCase;
  return (
    countAtStrictness(clipCase, 'strict') > reps || countAtStrictness(clipCase, 'forgiving') < reps
  );
}

export function checkStrictness(cases: readonly ClipCase[]): Check[] {
  const scoredCases = cases.filter(clipCase => calculateRepError(clipCase) !== null);
  const validCases = filterByGroup(cases, 'valid');
  const standardReps = sumCases(validCases, ({ reps }) => reps);
  const strictReps = sumCases(validCases, clipCase => countAtStrictness(clipCase, 'strict'));
  return [
    checkAtMost(
      'Cases where a stricter level counts more',
      scoredCases.filter(hasStrictnessInversion).length,
      0,
    ),
    checkAtLeast(
      `Valid reps that Strict also counts, % of ${standardReps}`,
      (100 * strictReps) / standardReps,
      85,
    ),
  ];
}

export function checkWalking(cases: readonly ClipCase[]): Check {
  const unaffectedCases = cases.filter(
    ({ entry, reps, rejected }) =>
      WALKING_FILES.includes(entry.file) && reps === entry.expectedReps && rejected === 0,
  );
  return checkAtLeast(
    'Clips unaffected by walking to the phone',
    unaffectedCases.length,
    WALKING_FILES.length,
  );
}
