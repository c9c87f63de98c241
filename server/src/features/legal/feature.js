export const legalFeature = {};
