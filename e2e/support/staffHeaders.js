import { createStaff } from '../../server/test/factories/staff.js';

export async function createStaffHeaders() {
  return { Authorization: `Bearer ${(await createStaff()).token}` };
}
