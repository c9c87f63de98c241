export const clubAdminFeature = {};
