import { describeTermChange } from '../../src/features/programTerms/termChanges.js';
import { addDays, addDuration, addMonths, getLocalDate } from '../../src/utils/dates.js';
import { insertRow } from './insertRow.js';
import { PROGRAM_SETTINGS } from './programSettings.js';

function seedTermChange(database, previousTerm, term) {
  const description = describeTermChange(previousTerm, term);
  return insertRow(database, 'program_terms', { ...term, ...description });
}

/** The term starts at installation. Without `monthCount` it is indefinite. */
function seedFirstTerm(database, client, { monthCount, reason }) {
  const startDate = getLocalDate(client.device.installedAt, PROGRAM_SETTINGS.timeZone);
  return seedTermChange(database, null, {
    clientId: client.id,
    startDate,
    endDate: monthCount ? addDays(addMonths(startDate, monthCount), -1) : null,
    reason,
    createdAt: client.device.installedAt,
  });
}

export async function seedProgramTerms({ database, clients }) {
  const reason = 'As stated in the court order';
  await seedFirstTerm(database, clients.active, { monthCount: 12, reason });
  await seedFirstTerm(database, clients.closed, { monthCount: 12, reason });
  await seedFirstTerm(database, clients.suspended, { reason: 'Until further order of the court' });

  const term = await seedFirstTerm(database, clients.overdue, { monthCount: 6, reason });
  await seedTermChange(database, term, {
    clientId: term.clientId,
    startDate: term.startDate,
    endDate: addDays(term.endDate, 30),
    reason: 'DMV notice after a missed service visit',
    createdAt: addDuration(new Date(), { days: -6 }),
  });
}
