export async function seedAppointments() {}
export async function refreshAppointments() {}
