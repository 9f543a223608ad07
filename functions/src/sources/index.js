export const sourceFeature = {};
