export async function seedEvents() {}
