export const clubInvitesFeature = {};
