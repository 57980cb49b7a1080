export async function seedTraining() {}
