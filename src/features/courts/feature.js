export const courtsFeature = {};
