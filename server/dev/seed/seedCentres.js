export async function seedCentres() {}
export async function seedFutureSlots() {}
