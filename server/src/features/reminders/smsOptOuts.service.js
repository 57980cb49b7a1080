import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { deleteSmsOptOut, insertSmsOptOut, listClientsByPhone } from './smsOptOuts.repository.js';

const OPT_OUT_PATTERN =
  /^\W*(please\W+)?(stop|stopall|quit|end|revoke|opt\W*out|cancel|unsubscribe)\b/i;
const OPT_IN_PATTERN = /^\W*(start|unstop)\W*$/i;

async function recordOptOut(transaction, phone) {
  if (!(await insertSmsOptOut(transaction, phone))) return;
  // CANCEL is an opt-out keyword, and its sender may believe that it cancelled the appointment.
  for (const client of await listClientsByPhone(transaction, phone)) {
    await createNotification(transaction, {
      clientId: client.id,
      kind: 'appointment',
      title: 'Text reminders stopped',
      body: "We won't text you again. This doesn't cancel any appointment. To get texts again, reply START to our last message.",
      deepLink: DEEP_LINKS.home,
      isEmailed: true,
    });
  }
}

/** Stops or resumes texts to `phone`. A reply without a keyword has no effect. */
export async function handleSmsReply(database, { phone, text }) {
  if (OPT_OUT_PATTERN.test(text)) {
    await database.runTransaction((transaction) => recordOptOut(transaction, phone));
  } else if (OPT_IN_PATTERN.test(text)) {
    await deleteSmsOptOut(database, phone);
  }
}
