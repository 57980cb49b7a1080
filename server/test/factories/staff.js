import { createStaffKey } from '../../src/features/staffKeys/staffKeys.service.js';
import { getFactoryDependencies } from './factoryContext.js';

/** Resolves to `{ id, token }`. */
export function createStaff() {
  return createStaffKey(getFactoryDependencies().database, 'Back office');
}
