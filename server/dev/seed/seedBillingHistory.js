export async function seedBillingHistory() {}
