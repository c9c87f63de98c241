export const rankingFeature = {};
