const HOUR_HEIGHT = 60;
export const GUTTER_WIDTH = 44;

export const toOffset = (minutes) => (minutes / 60) * HOUR_HEIGHT;

export const toPercentage = (fraction) => `${fraction * 100}%`;
