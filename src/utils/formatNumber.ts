const integerFormat = new Intl.NumberFormat();
const tenthsFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns `singularNoun` for a `count` of 1, and its regular plural otherwise. */
export function pluralizeNoun(count: number, singularNoun: string): string {
  return count === 1 ? singularNoun : `${singularNoun}s`;
}

/** Returns, for example, "1 rep" or "1,200 reps". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${pluralizeNoun(count, singularNoun)}`;
}

/** Returns `durationMs` in seconds with one decimal, for example "2.1 s". */
export function formatSeconds(durationMs: number): string {
  return `${tenthsFormat.format(durationMs / 1000)} s`;
}

function formatTwoDigits(value: number): string {
  return formatInteger(value).padStart(2, formatInteger(0));
}

/** Returns `durationSec` as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = formatTwoDigits(durationSec % 60);
  return hours > 0
    ? `${formatInteger(hours)}:${formatTwoDigits(minutes)}:${seconds}`
    : `${formatInteger(minutes)}:${seconds}`;
}
