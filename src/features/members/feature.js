export const membersFeature = {};
