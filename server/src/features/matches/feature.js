export const matchesFeature = {};
