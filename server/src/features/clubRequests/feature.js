export const clubRequestsFeature = {};
