export const prizesFeature = {};
