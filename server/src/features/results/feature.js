export const resultsFeature = {};
