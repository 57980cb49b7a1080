import { ConflictError, UnavailableError } from '../../http/errors.js';
import { LIMITS } from '../../limits.js';
import { getToday } from '../../utils/dates.js';
import { assertTimeZoneSupported } from '../timeZones/timeZones.service.js';
import {
  findProgramSettings,
  hasFinancialRecords,
  upsertProgramSettings,
} from './programSettings.repository.js';

export class ProgramNotConfiguredError extends UnavailableError {
  constructor() {
    super('PROGRAM_NOT_CONFIGURED', 'PUT /staff/program-settings has not been called');
  }
}

export async function getProgramSettings(database) {
  const settings = await findProgramSettings(database);
  if (!settings) throw new ProgramNotConfiguredError();
  return settings;
}

/** Today's date in the program's time zone. */
export async function getProgramDate(database) {
  return getToday((await getProgramSettings(database)).timeZone);
}

export function listReminderChannels({ smsSender, voiceSender }) {
  return ['email', smsSender && 'sms', voiceSender && 'voice'].filter(Boolean);
}

export async function getPublishedSettings(dependencies) {
  return {
    ...(await getProgramSettings(dependencies.database)),
    reminderChannels: listReminderChannels(dependencies),
    limits: LIMITS,
  };
}

export async function saveProgramSettings(dependencies, settings) {
  const { database } = dependencies;
  await assertTimeZoneSupported(database, settings.timeZone);
  const currentCurrency = (await findProgramSettings(database))?.currency;
  // Stored amounts have no currency of their own, so a change would redenominate them.
  if (settings.currency !== currentCurrency && (await hasFinancialRecords(database))) {
    throw new ConflictError('CURRENCY_IN_USE', `amounts exist in currency=${currentCurrency}`);
  }
  await upsertProgramSettings(database, settings);
  return getPublishedSettings(dependencies);
}
