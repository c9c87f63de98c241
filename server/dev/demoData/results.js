export async function seedResults() {}
