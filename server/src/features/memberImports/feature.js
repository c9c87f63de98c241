export const memberImportsFeature = {};
