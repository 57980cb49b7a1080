import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from './testCards.js';

const DELAYED_SETTLEMENT_MS = 8000;
export const FAKE_WEBHOOK_HEADERS = { 'x-fake-signature': 'valid' };

const FAILURE_CODES = { declined: 'CARD_DECLINED', insufficientFunds: 'INSUFFICIENT_FUNDS' };

/** The reference encodes the card's behaviour, so a saved card keeps it across restarts. */
export function createFakeProcessorRef(cardNumber) {
  const behaviour = Object.keys(TEST_CARDS).find((key) => TEST_CARDS[key].number === cardNumber);
  return `${behaviour ?? 'success'}:${randomUUID()}`;
}

/** @returns {import('../../src/gateways/paymentProcessor.js').PaymentProcessor} */
export function createFakePaymentProcessor() {
  const charges = new Map();
  const refunds = new Map();

  async function findCharge(chargeId) {
    const charge = charges.get(chargeId);
    if (!charge) return null;
    if (Date.now() < charge.settlesAtMs) return { status: 'pending', processorRef: chargeId };
    return { status: charge.status, failureCode: charge.failureCode, processorRef: chargeId };
  }

  async function createCharge(request) {
    const [behaviour] = request.processorRef.split(':');
    if (behaviour === 'timeoutBeforeCharge') throw new Error('fake processor timed out');
    if (!charges.has(request.chargeId)) {
      charges.set(request.chargeId, {
        ...request,
        status: behaviour in FAILURE_CODES ? 'failed' : 'succeeded',
        failureCode: FAILURE_CODES[behaviour],
        settlesAtMs: behaviour === 'delayed' ? Date.now() + DELAYED_SETTLEMENT_MS : 0,
      });
    }
    if (behaviour === 'timeoutAfterCharge') throw new Error('fake processor timed out');
    return findCharge(request.chargeId);
  }

  async function cancelCharge(chargeId) {
    const cancellation = { status: 'failed', failureCode: 'PROCESSING_ERROR', settlesAtMs: 0 };
    Object.assign(charges.get(chargeId), cancellation);
    return findCharge(chargeId);
  }

  async function findRefund(refundId) {
    return refunds.has(refundId) ? { status: refunds.get(refundId).status } : null;
  }

  async function createRefund({ refundId, chargeId }) {
    if (!refunds.has(refundId)) refunds.set(refundId, { chargeId, status: 'succeeded' });
    return findRefund(refundId);
  }

  async function saveCard({ number }) {
    return number === TEST_CARDS.refusedOnSave.number
      ? { status: 'failed', failureCode: 'INCORRECT_CARD_DETAILS' }
      : { status: 'succeeded', processorRef: createFakeProcessorRef(number) };
  }

  function parseWebhook({ rawBody, headers }) {
    const isSigned = headers['x-fake-signature'] === FAKE_WEBHOOK_HEADERS['x-fake-signature'];
    return isSigned ? JSON.parse(rawBody) : null;
  }

  return {
    charges,
    refunds,
    saveCard,
    deleteCard: async () => {},
    createCharge,
    findCharge,
    cancelCharge,
    createRefund,
    findRefund,
    parseWebhook,
  };
}
