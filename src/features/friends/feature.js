export const friendsFeature = {};
