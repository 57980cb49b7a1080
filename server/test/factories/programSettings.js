import { PROGRAM_SETTINGS } from '../../dev/seed/programSettings.js';
import { upsertProgramSettings } from '../../src/features/programSettings/programSettings.repository.js';
import { getFactoryDependencies } from './factoryContext.js';

export function setProgramSettings(overrides = {}) {
  const { database } = getFactoryDependencies();
  return upsertProgramSettings(database, { ...PROGRAM_SETTINGS, ...overrides });
}
