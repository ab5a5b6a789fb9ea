import type { Attempt, RejectionReason } from '../../src/types';
import type { CaseResult } from './evaluateEntries';
import { calculateRepError, calculateTotals } from './scoring';

const TABLE_HEADER = [
  'File',
  'Exercise',
  'Group',
  'Expected',
  'Reps',
  'Error',
  'Rejected',
  'Steady',
  'Feedback',
];
const EMPTY_CELL = '-';

function getRejectionReasons(attempts: readonly Attempt[]): RejectionReason[] {
  return attempts.flatMap(attempt => (attempt.outcome === 'rejected' ? [attempt.reason] : []));
}

function formatFeedback({ attempts, hints }: CaseResult): string {
  const cues = attempts.flatMap(attempt => (attempt.outcome === 'counted' ? [] : [attempt.reason]));
  const cueCounts = [...new Set(cues)].map(
    cue => `${cue} ×${cues.filter(other => other === cue).length}`,
  );
  return [...cueCounts, ...hints].join('; ');
}

function formatRow(result: CaseResult): string[] {
  const { entry, reps, rejected, steadyFraction } = result;
  return [
    entry.file,
    entry.exercise,
    entry.group,
    entry.expectedReps,
    reps,
    calculateRepError(result),
    rejected,
    `${Math.round(steadyFraction * 100)}%`,
    formatFeedback(result),
  ].map(cell => String(cell ?? EMPTY_CELL));
}

function alignColumns(rows: string[][]): string {
  const widths = rows[0].map((_, column) => Math.max(...rows.map(row => row[column].length)));
  const padCell = (cell: string, column: number): string => cell.padEnd(widths[column]);
  return rows.map(row => row.map(padCell).join('  ').trimEnd()).join('\n');
}

function formatTotals(results: readonly CaseResult[]): string[][] {
  const totals = calculateTotals(results);
  const countRows = [
    ['Cases', `${results.length}`],
    ['Reps', `${results.reduce((sum, result) => sum + result.reps, 0)}`],
    ['Rejected', `${results.reduce((sum, result) => sum + result.rejected, 0)}`],
  ];
  const scoreRows = [
    ['Correct cases', `${totals.correctCases} of ${totals.scoredCases}`],
    ['Wrong reps', `${totals.wrongReps}`],
    ['Wrong push-up and squat reps', `${totals.wrongPushupAndSquatReps}`],
    ['False reps', `${totals.falseReps}`],
  ];
  return totals.scoredCases > 0 ? [...countRows, ...scoreRows] : countRows;
}

/** Returns a table with one row per case, followed by the totals. */
export function formatReport(results: readonly CaseResult[]): string {
  const table = alignColumns([TABLE_HEADER, ...results.map(formatRow)]);
  return `${table}\n\n${alignColumns(formatTotals(results))}`;
}

/** Returns the contents of the `--output` file. */
export function formatJsonOutput(results: readonly CaseResult[]): string {
  const records = results.map(({ entry, ...result }) => ({
    file: entry.file,
    exercise: entry.exercise,
    ...result,
    rejectionReasons: getRejectionReasons(result.attempts),
  }));
  return `${JSON.stringify(records, null, 2)}\n`;
}
