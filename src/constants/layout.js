export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { chip: 8, tile: 12, control: 14, card: 16, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Bottom padding that keeps the end of a list clear of the round action button. */
export const ACTION_BUTTON_CLEARANCE = 96;

export const MOTION_DURATION_MS = 200;
