export const trophiesFeature = {};
