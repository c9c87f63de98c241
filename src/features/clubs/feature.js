export const clubsFeature = {};
