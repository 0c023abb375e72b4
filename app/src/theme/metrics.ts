export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  tag: 8,
  field: 12,
  button: 16,
  card: 20,
  sheet: 24,
  header: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 640;

export const TAB_BAR_HEIGHT = 72;
export const CART_CAPSULE_HEIGHT = 56;
