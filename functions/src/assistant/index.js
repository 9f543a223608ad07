export const assistantFeature = {};
