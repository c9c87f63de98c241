export const bookingsFeature = {};
