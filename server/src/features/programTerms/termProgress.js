import { DateTime } from 'luxon';

/** The whole number of `unit` ('days' or 'months') from one YYYY-MM-DD date to another. */
export function countUnitsBetween(unit, fromDate, toDate) {
  const [from, to] = [fromDate, toDate].map((date) => DateTime.fromISO(date, { zone: 'utc' }));
  return Math.floor(to.diff(from, unit).get(unit));
}

/** Both dates are included. Zero if `toDate` precedes `fromDate`. */
export function countDaysInRange(fromDate, toDate) {
  return Math.max(countUnitsBetween('days', fromDate, toDate) + 1, 0);
}

function getTermStatus({ startDate, endDate }, today) {
  if (today < startDate) return 'upcoming';
  if (endDate === null) return 'indefinite';
  return today > endDate ? 'ended' : 'running';
}

/** Today counts as served. Counting stops at the end date, or at an earlier `removalDate`. */
export function getTermProgress(term, { today, removalDate }) {
  if (!term) {
    return {
      status: 'not_set',
      startDate: null,
      endDate: null,
      totalDays: null,
      daysServed: 0,
      daysRemaining: null,
    };
  }
  const { startDate, endDate } = term;
  const [servedUntilDate] = [today, endDate, removalDate].filter(Boolean).sort();
  const totalDays = endDate && countDaysInRange(startDate, endDate);
  return {
    status: getTermStatus(term, today),
    startDate,
    endDate,
    totalDays,
    daysServed: countDaysInRange(startDate, servedUntilDate),
    daysRemaining: endDate && Math.max(totalDays - countDaysInRange(startDate, today), 0),
  };
}
