export async function seedProgramTerms() {}
