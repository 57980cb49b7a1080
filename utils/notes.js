import dayjs from 'dayjs';
import { DATE_FORMATS, formatDate, formatShortDate, formatTimeUntil, hasPassed } from './dates';
import { joinDetails } from './text';

/** Counts Unicode code points after trimming, as the server does. `length` counts 🚗 as two. */
export function countNoteCharacters(text) {
  return [...text.trim()].length;
}

export function isNoteEditable({ editDeadlineAt }, now) {
  return editDeadlineAt !== null && !hasPassed(editDeadlineAt, now);
}

/** `Editable for 23 more hours` */
export function formatEditWindow({ editDeadlineAt }, now) {
  return `Editable for ${formatTimeUntil(editDeadlineAt, now).replace(' ', ' more ')}`;
}

/** `Today, 8:50 AM` or `Dec 8 · Edited` */
export function formatNoteTime({ createdAt, editedAt }, now) {
  const time = dayjs(createdAt).isSame(now, 'day')
    ? `Today, ${formatDate(createdAt, DATE_FORMATS.time)}`
    : formatShortDate(createdAt);
  return joinDetails(time, editedAt && 'Edited');
}
