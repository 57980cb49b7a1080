import dayjs from 'dayjs';
import { DATE_FORMATS, formatDate, formatShortDate } from './dates';

export function getInboxGroupTitle({ createdAt }, now) {
  return dayjs(createdAt).isSame(now, 'day') ? 'Today' : 'Earlier';
}

/** `8:12 AM` for today, and `Jan 7` for an earlier day. */
export function formatInboxTime({ createdAt }, now) {
  const isToday = dayjs(createdAt).isSame(now, 'day');
  return isToday ? formatDate(createdAt, DATE_FORMATS.time) : formatShortDate(createdAt);
}
