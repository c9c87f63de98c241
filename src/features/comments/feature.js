export const commentsFeature = {};
