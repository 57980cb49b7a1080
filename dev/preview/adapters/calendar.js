import { temporaryFiles } from './temporaryFiles';

function formatInstant(date) {
  return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text) {
  return text.replace(/[\\,;]/g, '\\$&');
}

/** A browser dialog replaces the permission prompt, and an iCalendar file the event form. */
export const calendar = {
  async addEvent({ title, startDate, endDate, location, notes }) {
    if (!window.confirm('Allow Pacewell to add to your calendar?')) return 'denied';

    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:Pacewell preview',
      'BEGIN:VEVENT',
      `UID:pacewell-${formatInstant(startDate)}`,
      `DTSTAMP:${formatInstant(new Date())}`,
      `DTSTART:${formatInstant(startDate)}`,
      `DTEND:${formatInstant(endDate)}`,
      `SUMMARY:${escapeText(title)}`,
      `LOCATION:${escapeText(location)}`,
      `DESCRIPTION:${escapeText(notes)}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    const uri = await temporaryFiles.saveFile({
      bytes: lines.join('\r\n'),
      mimeType: 'text/calendar',
    });
    await temporaryFiles.shareFile({ uri, fileName: 'appointment.ics' });
    return 'saved';
  },
};
