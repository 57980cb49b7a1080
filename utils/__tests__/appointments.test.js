import { createAppointmentTimes } from '../../dev/fake-api/routes/appointments';
import { getAppointmentPhase } from '../appointments';
import { groupSlotsByDay, isInsideChangeDeadline } from '../slots';

const APPOINTMENT = { status: 'booked', ...createAppointmentTimes('2027-01-14T16:00:00Z') };

it.each([
  ['2027-01-13T15:59:59Z', 'changeable'],
  ['2027-01-13T16:00:00Z', 'locked'],
  ['2027-01-14T14:59:59Z', 'locked'],
  ['2027-01-14T15:00:00Z', 'check_in_open'],
  ['2027-01-14T17:29:59Z', 'check_in_open'],
  ['2027-01-14T17:30:00Z', 'ended'],
])('at %s the phase is %s', (now, expected) => {
  expect(getAppointmentPhase(APPOINTMENT, new Date(now))).toBe(expected);
});

it.each([
  ['2027-01-13T15:59:59Z', false],
  ['2027-01-13T16:00:00Z', true],
])('at %s isInsideChangeDeadline is %s', (now, expected) => {
  expect(isInsideChangeDeadline(APPOINTMENT, new Date(now))).toBe(expected);
});

it("groups future slots by the centre's date", () => {
  const slots = [
    { startsAt: '2027-01-14T08:00:00-05:00' },
    { startsAt: '2027-01-14T20:00:00-05:00' },
    { startsAt: '2027-01-15T08:00:00-05:00' },
  ];

  expect(groupSlotsByDay(slots, new Date('2027-01-14T13:00:00Z'))).toEqual([
    { date: '2027-01-14', slots: [slots[1]] },
    { date: '2027-01-15', slots: [slots[2]] },
  ]);
});
