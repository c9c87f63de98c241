export const statsFeature = {};
