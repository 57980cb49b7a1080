import { DateTime } from 'luxon';
import { formatDateTime } from '../../utils/dates.js';
import { formatPhoneNumber } from '../../utils/phoneNumbers.js';
import { formatGreeting } from '../clients/clientFormatting.js';

export function buildReminderEmail({ service, startsAt, timeZone, centre, client }) {
  return {
    subject: 'Your appointment is coming up',
    paragraphs: [
      formatGreeting(client),
      `This is a reminder of your ${service}. Please bring your licence and your vehicle keys.`,
    ],
    details: [
      { label: 'When', value: formatDateTime(startsAt, timeZone) },
      { label: 'Where', value: `${centre.name}, ${centre.addressText}` },
      { label: 'Phone', value: formatPhoneNumber(centre.phone) },
    ],
    footnote:
      "Check-in opens in the Pacewell app an hour before. If you can't make it, call the centre.",
  };
}

/** Kannel truncates a long text silently, so this one is short and gives the time first. */
export function renderReminderSms(settings, { startsAt, timeZone, centre }) {
  const time = formatDateTime(startsAt, timeZone);
  const contact = `${centre.name}, ${formatPhoneNumber(centre.phone)}`;
  return `${settings.name}: your visit is ${time}, ${contact}. Reply STOP to opt out.`;
}

/** Written for a speech synthesiser: no abbreviations, and the number digit by digit. */
export function renderReminderSpeech(settings, { startsAt, timeZone, centre }) {
  const time = DateTime.fromJSDate(startsAt, { zone: timeZone })
    .setLocale('en-US')
    .toFormat("cccc, LLLL d 'at' h:mm a ZZZZZ");
  const digitGroups = formatPhoneNumber(centre.phone).match(/\d+/g);
  const spokenPhone = digitGroups.map((group) => [...group].join(' ')).join(', ');
  return (
    `This is ${settings.name}. You have an appointment on ${time}, at ${centre.name}. ` +
    `If you have a question, call ${spokenPhone}.`
  );
}
