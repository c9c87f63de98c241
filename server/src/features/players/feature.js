export const playersFeature = {};
