/** Returns the value encoded in `text`, or `undefined` if `text` is null or malformed. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
