export interface Check {
  name: string;
  /** The measured value and its target, for display. */
  summary: string;
  hasPassed: boolean;
}

function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

export function checkAtLeast(name: string, value: number, minimum: number): Check {
  return {
    name,
    summary: `${formatNumber(value)} (at least ${minimum})`,
    hasPassed: value >= minimum,
  };
}

export function checkAtMost(name: string, value: number, maximum: number): Check {
  return {
    name,
    summary: `${formatNumber(value)} (at most ${maximum})`,
    hasPassed: value <= maximum,
  };
}

/** Returns one line for each check, followed by the totals. */
export function formatChecks(checks: readonly Check[]): string {
  const passedCount = checks.filter(check => check.hasPassed).length;
  return [
    ...checks.map(
      ({ name, summary, hasPassed }) => `${hasPassed ? 'PASS' : 'FAIL'}  ${name}: ${summary}`,
    ),
    `${passedCount} passed, ${checks.length - passedCount} failed`,
  ].join('\n');
}
