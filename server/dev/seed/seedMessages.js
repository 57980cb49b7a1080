export async function seedMessages() {}
