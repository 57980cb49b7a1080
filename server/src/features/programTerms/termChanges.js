import {
  addDays,
  addMonths,
  countDaysInRange,
  countUnitsBetween,
  formatDate,
} from '../../utils/dates.js';

function formatUnits(count, unit) {
  return count.toLocaleString('en-US', { style: 'unit', unit, unitDisplay: 'long' });
}

/** `6 months` for a whole number of months, otherwise `45 days`. */
function formatTermLength({ startDate, endDate }) {
  const dayAfterEnd = addDays(endDate, 1);
  const monthCount = countUnitsBetween('months', startDate, dayAfterEnd);
  return [endDate, dayAfterEnd].includes(addMonths(startDate, monthCount))
    ? formatUnits(monthCount, 'month')
    : formatUnits(countDaysInRange(startDate, endDate), 'day');
}

/** Returns the `kind` of a change and its `summary` in the client's words. */
export function describeTermChange(previousTerm, term) {
  if (!previousTerm) {
    const length = term.endDate ? `to ${formatTermLength(term)}` : 'with no end date';
    return { kind: 'set', summary: `Term set ${length}` };
  }
  if (term.endDate === previousTerm.endDate) {
    return { kind: 'corrected', summary: `Start moved to ${formatDate(term.startDate)}` };
  }
  if (term.endDate === null) return { kind: 'extended', summary: 'Extended with no end date' };
  if (previousTerm.endDate === null) return { kind: 'shortened', summary: 'End date set' };

  const dayCount = countUnitsBetween('days', previousTerm.endDate, term.endDate);
  return dayCount > 0
    ? { kind: 'extended', summary: `Extended by ${formatUnits(dayCount, 'day')}` }
    : { kind: 'shortened', summary: `Shortened by ${formatUnits(-dayCount, 'day')}` };
}
