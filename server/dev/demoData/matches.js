export async function seedMatches() {}
