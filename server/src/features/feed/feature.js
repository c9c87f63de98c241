export const feedFeature = {};
