export const safetyFeature = {};
