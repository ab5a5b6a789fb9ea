export const SETTINGS_KEY = 'settings';
export const DRAFT_KEY = 'draft';

const PAGE_KEY_PATTERN = /^sessions(?:\.([1-9]\d*))?$/;

/** Returns `sessions` for `pageIndex` 0, then `sessions.1`, `sessions.2` and so on. */
export function getPageKey(pageIndex: number): string {
  return pageIndex === 0 ? 'sessions' : `sessions.${pageIndex}`;
}

/** Returns the indices of the page keys in `keys`, ascending. They need not be contiguous. */
export function findPageIndices(keys: readonly string[]): number[] {
  return keys
    .map(key => PAGE_KEY_PATTERN.exec(key))
    .filter(match => match !== null)
    .map(match => Number(match[1] ?? 0))
    .sort((first, second) => first - second);
}
