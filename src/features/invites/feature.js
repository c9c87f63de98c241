export const invitesFeature = {};
