export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const RADIUS = {
  inline: 4,
  checkbox: 7,
  block: 12,
  card: 14,
  floatingButton: 18,
  sheet: 24,
  full: 999,
};

export const SIZE = {
  smallIcon: 15,
  mediumIcon: 18,
  icon: 22,
  touchTarget: 44,
  row: 48,
  control: 52,
  floatingButton: 56,
  maxFormWidth: 480,
};

export const ICON_STROKE_WIDTH = 1.75;

export const DISABLED_OPACITY = 0.38;

export const TRANSITION_MS = 200;

export const CONTROL_SHADOW = '0 1px 3px #0B0F1640';

export const FLOATING_SHADOW = '0 6px 16px #0B0F1638';

/** Bottom padding that lets the last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.floatingButton + 2 * SPACING.lg;
