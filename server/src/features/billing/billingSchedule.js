import { addDays, addMonths, getDayOfMonth } from '../../utils/dates.js';

/** The last day that every month has. No cycle starts later, and no autopay runs later. */
export const LAST_COMMON_DAY = 28;

function setDayOfMonth(date, day) {
  return `${date.slice(0, 8)}${String(day).padStart(2, '0')}`;
}

/** The first date after `date` that falls on `chargeDay`. */
export function getNextRunDate(date, chargeDay) {
  const dateInSameMonth = setDayOfMonth(date, chargeDay);
  return dateInSameMonth > date ? dateInSameMonth : addMonths(dateInSameMonth, 1);
}

/** The day after the installation, or the next 1st if that day is after the 28th. */
export function getFirstBillingDate(installationDate) {
  const nextDate = addDays(installationDate, 1);
  if (getDayOfMonth(nextDate) <= LAST_COMMON_DAY) return nextDate;
  return addMonths(setDayOfMonth(nextDate, 1), 1);
}

/**
 * The cycles from `nextBillingDate` that start on or before `lastDate`. A fee is due on `endDate`.
 * @param {string | null} nextBillingDate Null before billing starts.
 * @returns {{ startDate: string, endDate: string }[]}
 */
export function listBillingCycles(nextBillingDate, lastDate) {
  const cycles = [];
  let startDate = nextBillingDate;
  while (startDate !== null && startDate <= lastDate) {
    const nextStartDate = addMonths(startDate, 1);
    cycles.push({ startDate, endDate: addDays(nextStartDate, -1) });
    startDate = nextStartDate;
  }
  return cycles;
}
