import type { Exercise, FormStatus } from '../types';

/** Each color has one meaning; LOOK.md lists them. */
export const colors = {
  page: '#151718',
  surface: '#1E2024',
  raised: '#24272C',
  floating: '#32363D',
  border: 'rgba(255, 255, 255, 0.05)',
  strongBorder: 'rgba(255, 255, 255, 0.14)',
  controlFill: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',

  text: '#FFFFFF',
  dataText: '#BDC3CB',
  mutedText: '#9A9EA5',
  textOnAccent: '#1A1A1A',

  mint: '#8DC28A',
  mintFill: '#1A3326',
  amber: '#F0B830',
  gold: '#FFB800',
  goldFill: '#3D2E00',
  coral: '#E8845C',
  red: '#D9534F',
  redText: '#F07470',
  slate: '#5B7A95',
} as const;

export const exerciseColors: Record<Exercise, string> = {
  pushup: '#5B9BF0',
  squat: '#4ECDC4',
  jack: '#E0697E',
};

export const formColors: Record<FormStatus, string> = {
  neutral: colors.text,
  insufficient: colors.amber,
  valid: colors.mint,
};

/** Returns `hexColor` (#RRGGBB) with an alpha channel of `opacity` (0–1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the fill and border of a control tinted with `hexColor`. */
export function createTint(hexColor: string): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: applyOpacity(hexColor, 0.12),
    borderColor: applyOpacity(hexColor, 0.28),
  };
}
