export async function seedClubs() {}
