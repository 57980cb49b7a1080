import { ConflictError, requireRecord } from '../../http/errors.js';
import { assertClientState, INSTALLED_STATES } from '../clients/clientStates.js';
import { findDevice } from '../devices/devices.repository.js';
import { submitPayment } from '../payments/payments.service.js';

function assertCurrentFee(expectedFeeCents, { unlockFeeCents }) {
  if (unlockFeeCents === null) {
    throw new ConflictError('UNLOCK_NOT_OFFERED', 'program has unlockFeeCents=null');
  }
  if (expectedFeeCents !== unlockFeeCents) {
    throw new ConflictError(
      'UNLOCK_FEE_CHANGED',
      `expectedFeeCents=${expectedFeeCents} differs from unlockFeeCents=${unlockFeeCents}`,
    );
  }
}

async function assertActiveDevice(transaction, clientId, deviceId) {
  const device = await findDevice(transaction, clientId, deviceId);
  const { status } = requireRecord(device, `deviceId=${deviceId}`);
  if (status !== 'active') {
    throw new ConflictError('DEVICE_NOT_ACTIVE', `deviceId=${deviceId} has status=${status}`);
  }
}

export async function buyUnlockCode(dependencies, clientId, { expectedFeeCents, ...request }) {
  // The state is checked here and not by the route, so that a repeated request bypasses the check.
  async function assertAllowed({ transaction, account, settings }) {
    assertClientState(account, INSTALLED_STATES);
    await assertActiveDevice(transaction, clientId, request.deviceId);
    assertCurrentFee(expectedFeeCents, settings);
  }

  const paymentRequest = { ...request, amountCents: expectedFeeCents };
  const payment = await submitPayment(dependencies, clientId, paymentRequest, assertAllowed);
  return { payment, unlockCode: payment.unlockCode };
}
