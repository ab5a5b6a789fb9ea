/** Upper bounds of Inter Black's advance widths, in em. The first matching pattern applies. */
const GLYPH_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[\sijlI]/, 0.29],
  [/[frt.,'!-]/, 0.45],
  [/[mwMW]/, 0.96],
  [/[a-z]/, 0.63],
  [/\d/, 0.68],
];
const DEFAULT_GLYPH_WIDTH = 0.76;

function estimateGlyphWidth(glyph: string): number {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH;
}

/** Returns the largest font size up to `maxFontSize` at which `text` fits `width` on one line. */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  const widthInEm = [...text].reduce((sum, glyph) => sum + estimateGlyphWidth(glyph), 0);
  return Math.min(maxFontSize, Math.floor(width / widthInEm));
}
