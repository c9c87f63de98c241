export const accountFeature = {};
