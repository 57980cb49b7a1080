export function createFakeCalendar() {
  return { addEvent: jest.fn(async () => 'saved') };
}
