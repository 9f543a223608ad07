export const noteFeature = {};
