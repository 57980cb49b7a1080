import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { CENTRES } from '../../../server/dev/seed/centres.js';
import { CLIENT_ID, createId, createPage, findById, getDateFromToday } from '../fixtureValues.js';

dayjs.extend(utc);

const UPCOMING_APPOINTMENT_ID = createId(500);

function formatInEst(instant, addedMinutes = 0) {
  const wallClock = dayjs.utc(instant).add(addedMinutes, 'minute').subtract(5, 'hour');
  return wallClock.format('YYYY-MM-DDTHH:mm:ss[-05:00]');
}

export function createAppointmentTimes(startsAt) {
  return {
    startsAt: formatInEst(startsAt),
    endsAt: formatInEst(startsAt, 90),
    changeDeadlineAt: formatInEst(startsAt, -1440),
    checkInOpensAt: formatInEst(startsAt, -60),
    timeZoneLabel: 'EST',
  };
}

function createAppointment(fields) {
  return {
    clientId: CLIENT_ID,
    slotId: createId(599),
    centre: { ...CENTRES[0], id: createId(30) },
    service: 'installation',
    status: 'booked',
    checkInCode: null,
    checkedInAt: null,
    reminderChannels: ['email'],
    reminderLeads: [1440],
    reminderPhone: '+17035550142',
    isSmsStopped: false,
    ...fields,
  };
}

export function createFixtures() {
  const createTimes = (dayCount) =>
    createAppointmentTimes(`${getDateFromToday(dayCount)}T11:00:00-05:00`);
  return {
    appointments: [
      createAppointment({ id: UPCOMING_APPOINTMENT_ID, service: 'repair', ...createTimes(14) }),
      createAppointment({ id: createId(501), status: 'completed', ...createTimes(-53) }),
    ],
  };
}

function getSlotFields(store, slotId) {
  const { centreId, startsAt } = findById(store.slots, slotId);
  return { slotId, centre: findById(store.centres, centreId), ...createAppointmentTimes(startsAt) };
}

function createChangeRoute({ method = 'post', action, sampleBody, getChanges }) {
  return {
    method,
    path: `/appointments/:id/${action}`,
    sample: { params: { id: UPCOMING_APPOINTMENT_ID }, body: sampleBody },
    handler: ({ store, params, body }) =>
      Object.assign(findById(store.appointments, params.id), getChanges({ store, body })),
  };
}

export const routes = [
  { method: 'get', path: '/appointments', handler: ({ store }) => createPage(store.appointments) },
  {
    method: 'post',
    path: '/appointments',
    status: 201,
    sample: { body: { slotId: createId(1000), service: 'repair' } },
    handler({ store, body }) {
      const id = createId(500 + store.appointments.length);
      const appointment = createAppointment({ id, ...body, ...getSlotFields(store, body.slotId) });
      store.appointments.unshift(appointment);
      return appointment;
    },
  },
  {
    method: 'get',
    path: '/appointments/:id',
    sample: { params: { id: UPCOMING_APPOINTMENT_ID } },
    handler: ({ store, params }) => findById(store.appointments, params.id),
  },
  createChangeRoute({
    action: 'reschedule',
    sampleBody: { slotId: createId(1000) },
    getChanges: ({ store, body }) => getSlotFields(store, body.slotId),
  }),
  createChangeRoute({ action: 'cancel', getChanges: () => ({ status: 'cancelled' }) }),
  createChangeRoute({
    action: 'check-in',
    getChanges: () => ({
      status: 'checked_in',
      checkInCode: '482915',
      checkedInAt: formatInEst(new Date()),
    }),
  }),
  createChangeRoute({
    method: 'put',
    action: 'reminders',
    sampleBody: { reminderChannels: ['sms'], reminderLeads: [120] },
    getChanges: ({ body }) => body,
  }),
];
