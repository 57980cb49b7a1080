import { countDaysInRange } from '../../utils/dates.js';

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
