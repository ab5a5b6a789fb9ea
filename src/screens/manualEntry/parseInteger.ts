/** The code point of zero in scripts whose digits phone keypads type: Arabic, Persian, Devanagari, Bengali, full-width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

export interface ParsedInteger {
  /** Null for blank or invalid text. */
  value: number | null;
  /** The message to show beside the field. */
  error?: string;
}

/** Parses a typed non-negative integer, ignoring whitespace and leading zeros. */
export function parseInteger(text: string): ParsedInteger {
  const normalized = Array.from(text.replace(/\s/g, ''), convertToAsciiDigit).join('');
  if (normalized === '') {
    return { value: null };
  }
  if (/^\d+$/.test(normalized)) {
    return { value: Number(normalized) };
  }
  if (/^[-−–]/.test(normalized)) {
    return { value: null, error: 'The number can’t be negative.' };
  }
  if (/^[\d.,]+$/.test(normalized)) {
    return { value: null, error: 'Use a whole number, with no point or comma.' };
  }
  return { value: null, error: 'Use digits only, with no letters or symbols.' };
}
