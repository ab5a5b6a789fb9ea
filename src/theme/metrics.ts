export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = {
  segment: 10,
  control: 14,
  card: 18,
  sheet: 20,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  buttonHeight: 54,
  /** Excludes the bottom safe-area inset. */
  tabBarHeight: 56,
  maxContentWidth: 520,
  /** A window whose shorter side is below this value uses compact layouts. */
  compactBreakpoint: 360,
} as const;

export const opacities = {
  pressed: 0.7,
  disabled: 0.4,
} as const;

/** Animation durations in milliseconds. */
export const durations = {
  fast: 100,
  standard: 220,
  slow: 450,
} as const;
