export const authFeature = {};
