import { ConflictError } from '../../http/errors.js';
import { cancelUpcomingAppointment } from '../appointments/appointments.service.js';
import { disableAutopay } from '../autopay/autopay.service.js';
import { listDevices } from '../devices/devices.repository.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { updateClientState } from './clients.repository.js';
import { getClient } from './clients.service.js';
import { assertNotErased } from './erasedClients.js';

// Only enrolment or an import moves a prospect, and only an installation follows enrolled_pending.
const STAFF_TRANSITIONS = {
  prospect: [],
  enrolled_pending: ['closed'],
  installed: ['suspended', 'closed'],
  suspended: ['installed', 'closed'],
  closed: ['enrolled_pending'],
};

const STATE_NOTICES = {
  enrolled_pending: {
    title: 'Your account is open again',
    message: 'You can now book your installation in the app.',
  },
  installed: {
    title: 'Your account is active again',
    message: 'The suspension of your account has ended.',
  },
  suspended: {
    title: 'Your account status changed',
    message:
      'Your account is suspended. You can still make payments, buy unlock codes and book visits. Please call us to resolve it.',
  },
  closed: {
    title: 'Your account is closed',
    message: 'You can still read your history, pay any balance and create an account record.',
  },
};

async function prepareToClose(transaction, clientId) {
  // A closed client can neither buy an unlock code nor book a removal.
  const devices = await listDevices(transaction, clientId);
  const activeDevice = devices.find((device) => device.status === 'active');
  if (activeDevice) {
    throw new ConflictError('DEVICE_STILL_ACTIVE', `deviceId=${activeDevice.id} is not removed`);
  }
  await disableAutopay(transaction, clientId);
  await cancelUpcomingAppointment(transaction, clientId);
}

/** Repeating the current `state` has no effect. */
export async function changeClientState(transaction, clientId, { state, reason }) {
  const { clientState } = await lockAccount(transaction, clientId);
  if (state === clientState) return;
  if (!STAFF_TRANSITIONS[clientState].includes(state)) {
    throw new ConflictError(
      'STATE_TRANSITION_NOT_ALLOWED',
      `state=${clientState} cannot change to state=${state}`,
    );
  }

  assertNotErased(await getClient(transaction, clientId));
  if (state === 'closed') await prepareToClose(transaction, clientId);
  await updateClientState(transaction, clientId, state);
  const { title, message } = STATE_NOTICES[state];
  await createNotification(transaction, {
    clientId,
    kind: 'account',
    title,
    body: reason ? `${message}\n\nReason: ${reason}` : message,
    deepLink: DEEP_LINKS.home,
    isEmailed: true,
  });
}
