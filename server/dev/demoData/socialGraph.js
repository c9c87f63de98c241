export async function seedSocialGraph() {}
