export const citiesFeature = {};
