import { expect, it } from 'vitest';
import {
  getFirstBillingDate,
  getNextRunDate,
  listBillingCycles,
} from '../../src/features/billing/billingSchedule.js';
import { addDays, addMonths } from '../../src/utils/dates.js';

function hasOneRunPerCycle({ installationDate, chargeDay, cycles }) {
  const runDates = [getNextRunDate(installationDate, chargeDay)];
  while (runDates.at(-1) < cycles.at(-1).endDate) {
    runDates.push(getNextRunDate(runDates.at(-1), chargeDay));
  }
  return cycles.every(
    ({ startDate, endDate }) =>
      runDates.filter((date) => date >= startDate && date <= endDate).length === 1,
  );
}

function listSchedules(installationDate) {
  const firstBillingDate = getFirstBillingDate(installationDate);
  const cycles = listBillingCycles(firstBillingDate, addMonths(firstBillingDate, 2));
  return Array.from({ length: 28 }, (_, index) => ({
    installationDate,
    chargeDay: index + 1,
    cycles,
  }));
}

it.each([
  ['2027-01-14', '2027-01-15'],
  ['2027-01-27', '2027-01-28'],
  ['2027-01-28', '2027-02-01'],
  ['2027-01-31', '2027-02-01'],
  ['2028-02-28', '2028-03-01'],
  ['2027-12-30', '2028-01-01'],
])('starts billing for an installation on %s on %s', (installationDate, expectedDate) => {
  expect(getFirstBillingDate(installationDate)).toBe(expectedDate);
});

it.each([
  ['2027-01-14', 15, '2027-01-15'],
  ['2027-01-15', 15, '2027-02-15'],
  ['2027-12-31', 28, '2028-01-28'],
])('schedules the run after %s with charge day %i on %s', (date, chargeDay, expectedDate) => {
  expect(getNextRunDate(date, chargeDay)).toBe(expectedDate);
});

it('ends each cycle on the day before the next one starts', () => {
  expect(listBillingCycles('2028-01-01', '2028-02-01')).toEqual([
    { startDate: '2028-01-01', endDate: '2028-01-31' },
    { startDate: '2028-02-01', endDate: '2028-02-29' },
  ]);
});

it('puts one autopay run in each cycle for every installation day and charge day', () => {
  // 14 months include a common February and a leap February.
  const installationDates = Array.from({ length: 425 }, (_, index) => addDays('2027-01-01', index));

  const schedules = installationDates.flatMap(listSchedules);

  expect(schedules.filter((schedule) => !hasOneRunPerCycle(schedule))).toEqual([]);
});
