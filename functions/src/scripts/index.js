export const scriptFeature = {};
