export const homeFeature = {};
