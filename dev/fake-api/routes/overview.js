import { PROGRAM_SETTINGS } from '../../../server/dev/seed/programSettings.js';
import { LIMITS } from '../../../server/src/limits.js';
import { CLIENT_ID, getDateFromToday, getInstantFromNow } from '../fixtureValues.js';

export function createFixtures() {
  return {
    programSettings: {
      ...PROGRAM_SETTINGS,
      reminderChannels: ['email', 'sms', 'voice'],
      limits: LIMITS,
    },
    client: {
      id: CLIENT_ID,
      authSubject: CLIENT_ID,
      state: 'installed',
      email: 'dana@example.org',
      firstName: 'Dana',
      lastName: 'Okafor',
      dob: '1994-03-14',
      phone: '+17035550142',
      addressLine: '2118 N Quincy Street',
      city: 'Arlington',
      region: 'VA',
      postalCode: '22207',
      licenceNumber: 'T64329018',
      createdAt: getInstantFromNow(-60, 'day'),
    },
    account: {
      balanceCents: 5000,
      pastDueCents: 0,
      currency: 'USD',
      nextDueDate: getDateFromToday(11),
      compliance: 'good',
    },
    completedEnrolmentSteps: [],
    nextSteps: [],
  };
}

function isInFuture(instant) {
  return new Date(instant) > new Date();
}

function buildHome(store) {
  const nextAppointment = store.appointments.find(
    ({ status, endsAt }) => ['booked', 'checked_in'].includes(status) && isInFuture(endsAt),
  );
  return {
    client: store.client,
    account: store.account,
    autopayRunDate: store.autopay.nextRunDate,
    unreadCount: store.notifications.filter(({ readAt }) => !readAt).length,
    nextAppointment: nextAppointment ?? null,
    pendingPayments: store.payments.filter(({ status }) => status === 'pending'),
    unlockCodes: store.unlockCodes
      .filter(({ expiresAt }) => isInFuture(expiresAt))
      .map((unlockCode) => ({ ...unlockCode, vehicleModel: unlockCode.vehicle.model })),
    completedEnrolmentSteps:
      store.client.state === 'prospect' ? store.completedEnrolmentSteps : null,
    nextSteps: store.nextSteps,
  };
}

export const routes = [
  { method: 'get', path: '/health', handler: () => ({ status: 'ok' }) },
  { method: 'get', path: '/program-settings', handler: ({ store }) => store.programSettings },
  { method: 'get', path: '/home', handler: ({ store }) => buildHome(store) },
  { method: 'post', path: '/auth/start', handler: () => {} },
  {
    method: 'post',
    path: '/auth/verify',
    handler: ({ store }) => ({
      token: 'fake-session-token',
      clientId: store.client.id,
      isNewClient: store.client.state === 'prospect',
    }),
  },
  { method: 'delete', path: '/auth/session', handler: () => {} },
  { method: 'delete', path: '/auth/sessions', handler: () => {} },
];
