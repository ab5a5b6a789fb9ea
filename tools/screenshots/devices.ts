export interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
  keyboardHeight: number;
  /** Simulates the largest system text size. */
  hasLargeText?: boolean;
}

const STANDARD_DEVICE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  keyboardHeight: 336,
};

export const DEVICES: Record<string, Device> = {
  '390x844': STANDARD_DEVICE,
  '320x568': {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
    keyboardHeight: 224,
  },
  '430x932': {
    viewport: { width: 430, height: 932 },
    insets: { top: 59, right: 0, bottom: 34, left: 0 },
    keyboardHeight: 346,
  },
  'large-text': { ...STANDARD_DEVICE, hasLargeText: true },
  '844x390': {
    viewport: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
    keyboardHeight: 0,
  },
  '568x320': {
    viewport: { width: 568, height: 320 },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    keyboardHeight: 0,
  },
};

export function isLandscape({ viewport }: Device): boolean {
  return viewport.width > viewport.height;
}
