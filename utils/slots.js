import dayjs from 'dayjs';
import { DATE_FORMATS, formatCentreTime, hasPassed } from './dates';

const CHANGE_DEADLINE_HOURS = 24;
const DAY_PERIODS = [
  { label: 'Morning', startHour: 0, endHour: 12 },
  { label: 'Afternoon', startHour: 12, endHour: 17 },
  { label: 'Evening', startHour: 17, endHour: 24 },
];

export function hasCapacity(slot) {
  return slot.booked < slot.capacity;
}

export function isBookable(slot, now) {
  return hasCapacity(slot) && !hasPassed(slot.startsAt, now);
}

/** Whether an appointment in `slot` would already be past its change deadline. */
export function isInsideChangeDeadline(slot, now) {
  return hasPassed(dayjs(slot.startsAt).subtract(CHANGE_DEADLINE_HOURS, 'hour').toDate(), now);
}

/** Groups the slots that have not started by their date at the centre: `[{ date, slots }]`. */
export function groupSlotsByDay(slots, now) {
  const days = [];
  for (const slot of slots.filter(({ startsAt }) => !hasPassed(startsAt, now))) {
    const date = formatCentreTime(slot.startsAt, DATE_FORMATS.isoDate);
    if (days.at(-1)?.date !== date) days.push({ date, slots: [] });
    days.at(-1).slots.push(slot);
  }
  return days;
}

/** Groups one day's slots into the periods that have any: `[{ label, slots }]`. */
export function groupSlotsByPeriod(slots) {
  return DAY_PERIODS.map(({ label, startHour, endHour }) => ({
    label,
    slots: slots.filter(({ startsAt }) => {
      const hour = Number(formatCentreTime(startsAt, 'H'));
      return hour >= startHour && hour < endHour;
    }),
  })).filter((period) => period.slots.length > 0);
}
