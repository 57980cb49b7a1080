import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { calendar } from '../calendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const EVENT = { title: 'Repair at Ballston', startDate: new Date('2027-01-14T16:00:00Z') };
let addEventWithForm;

beforeEach(() => {
  addEventWithForm = jest.fn(async () => ({ action: 'saved' }));
  requestCalendarPermissions.mockResolvedValue({ granted: true });
  getDefaultCalendarSync.mockReturnValue({ addEventWithForm });
  getCalendars.mockResolvedValue([
    { allowsModifications: false, isPrimary: true },
    { allowsModifications: true, isPrimary: false },
    { allowsModifications: true, isPrimary: true, addEventWithForm },
  ]);
});

it('opens the event form of the default writable calendar', async () => {
  await calendar.addEvent(EVENT);

  expect(addEventWithForm).toHaveBeenCalledWith(EVENT);
});

it('requests write-only access', async () => {
  await calendar.addEvent(EVENT);

  expect(requestCalendarPermissions).toHaveBeenLastCalledWith(true);
});

it('resolves to denied without the permission', async () => {
  requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await calendar.addEvent(EVENT)).toBe('denied');
});

it.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('maps the form action %s to %s', async (action, expected) => {
  addEventWithForm.mockResolvedValue({ action });

  expect(await calendar.addEvent(EVENT)).toBe(expected);
});
