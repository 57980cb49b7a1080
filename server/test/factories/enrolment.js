import { createAppointment } from './appointments.js';
import { createSlot } from './centres.js';
import { createClient, PERSONAL_DETAILS } from './clients.js';
import { createRequiredDocuments } from './documents.js';
import { createRow } from './factoryContext.js';

/** A draft with steps 1 and 2 complete, unless `answers` invalidates one. */
export function createDraft(client, { step = 5, ...answers } = {}) {
  return createRow('enrolment_drafts', {
    clientId: client.id,
    step,
    answersJson: {
      ...PERSONAL_DETAILS,
      phone: '(703) 555-0142',
      make: 'Honda',
      model: 'Accord',
      year: '2003',
      plate: 'TKD-4821',
      vin: '1HGCM82633A004352',
      ...answers,
    },
    updatedAt: new Date(),
  });
}

/** A prospect with a draft, every required document and an appointment five days ahead. */
export async function createProspectReadyToSubmit(answers) {
  const client = await createClient({ state: 'prospect' });
  await createDraft(client, answers);
  await createRequiredDocuments(client);
  await createAppointment(client, await createSlot());
  return client;
}
