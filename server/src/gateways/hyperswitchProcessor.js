import { createHmac, randomUUID } from 'node:crypto';
import { areSecretsEqual } from '../utils/tokens.js';
import { convertErrorToNull, createHyperswitchClient } from './hyperswitchClient.js';
import { convertToCharge, convertToRefund } from './hyperswitchStatuses.js';

const DUPLICATE_ID_CODE = 'HE_01';
const NOT_FOUND_CODE = 'HE_02';

function buildPaymentRequest({ chargeId, clientId, amountCents, currency }) {
  return {
    payment_id: chargeId,
    amount: amountCents,
    currency,
    confirm: true,
    customer: { id: clientId },
    authentication_type: 'no_three_ds',
    payment_method: 'card',
  };
}

function buildCardSetupRequest({ clientId, currency, ...card }) {
  return {
    ...buildPaymentRequest({ chargeId: randomUUID(), clientId, amountCents: 0, currency }),
    payment_type: 'setup_mandate',
    setup_future_usage: 'off_session',
    payment_method_data: {
      card: {
        card_number: card.number,
        card_exp_month: String(card.expMonth).padStart(2, '0'),
        card_exp_year: String(card.expYear),
        card_holder_name: card.holderName,
        card_cvc: card.cvc,
      },
    },
    billing: card.postalCode ? { address: { zip: card.postalCode } } : undefined,
    // Without this, Hyperswitch verifies the card and does not save it.
    customer_acceptance: { acceptance_type: 'online', accepted_at: new Date().toISOString() },
  };
}

function parseSignedWebhook({ rawBody, headers }, webhookSecret) {
  const expectedSignature = createHmac('sha512', webhookSecret).update(rawBody).digest('hex');
  if (!areSecretsEqual(headers['x-webhook-signature-512'] ?? '', expectedSignature)) return null;

  const { type, object } = JSON.parse(rawBody).content;
  if (type === 'payment_details') return { chargeId: object.payment_id };
  return type === 'refund_details' ? { refundId: object.refund_id } : {};
}

/** @returns {import('./paymentProcessor.js').PaymentProcessor} */
export function createHyperswitchProcessor({ url, apiKey, webhookSecret }) {
  const sendRequest = createHyperswitchClient({ url, apiKey });
  const findResource = (path) => convertErrorToNull(sendRequest('GET', path), NOT_FOUND_CODE);

  /** A duplicate id is an error, not a replay of the first reply, so the resource is looked up. */
  async function createResource(path, body, lookupPath) {
    const resource = await convertErrorToNull(sendRequest('POST', path, body), DUPLICATE_ID_CODE);
    return resource ?? sendRequest('GET', lookupPath);
  }

  async function cancelCharge(chargeId) {
    return convertToCharge(await sendRequest('POST', `/payments/${chargeId}/cancel`, {}));
  }

  /** The app cannot show a 3-D Secure challenge, so a payment that requires one is cancelled. */
  async function resolvePayment(payment) {
    if (payment.status !== 'requires_customer_action') return convertToCharge(payment);
    const charge = await cancelCharge(payment.payment_id);
    return charge.status === 'failed'
      ? { ...charge, failureCode: 'AUTHENTICATION_REQUIRED' }
      : charge;
  }

  async function findCharge(chargeId) {
    const payment = await findResource(`/payments/${chargeId}?force_sync=true`);
    return payment && resolvePayment(payment);
  }

  /** Resolves to the request fields that select the card, or null if Hyperswitch has no such card. */
  async function findCardFields({ clientId, processorRef, isOffSession }) {
    if (isOffSession) {
      return {
        off_session: true,
        recurring_details: { type: 'payment_method_id', data: processorRef },
      };
    }
    const reply = await findResource(`/customers/${clientId}/payment_methods`);
    const card = reply?.customer_payment_methods.find(
      (method) => method.payment_method_id === processorRef,
    );
    return card ? { payment_token: card.payment_token } : null;
  }

  async function createCharge(request) {
    const cardFields = await findCardFields(request);
    if (!cardFields) {
      const existingCharge = await findCharge(request.chargeId);
      return existingCharge ?? { status: 'failed', failureCode: 'INCORRECT_CARD_DETAILS' };
    }
    const body = { ...buildPaymentRequest(request), ...cardFields };
    const lookupPath = `/payments/${request.chargeId}?force_sync=true`;
    return resolvePayment(await createResource('/payments', body, lookupPath));
  }

  async function saveCard(card) {
    const payment = await sendRequest('POST', '/payments', buildCardSetupRequest(card));
    const { status, failureCode } = await resolvePayment(payment);
    if (status === 'failed') return { status, failureCode };
    if (status === 'succeeded' && payment.payment_method_id) {
      return { status, processorRef: payment.payment_method_id };
    }
    throw new Error(`Hyperswitch saved no card: status=${payment.status}`);
  }

  async function deleteCard(processorRef) {
    const request = sendRequest('DELETE', `/payment_methods/${encodeURIComponent(processorRef)}`);
    await convertErrorToNull(request, NOT_FOUND_CODE);
  }

  async function createRefund({ refundId, chargeId }) {
    const body = { refund_id: refundId, payment_id: chargeId };
    return convertToRefund(await createResource('/refunds', body, `/refunds/${refundId}`));
  }

  async function findRefund(refundId) {
    const refund = await findResource(`/refunds/${refundId}`);
    return refund && convertToRefund(refund);
  }

  return {
    saveCard,
    deleteCard,
    createCharge,
    findCharge,
    cancelCharge,
    createRefund,
    findRefund,
    parseWebhook: (request) => parseSignedWebhook(request, webhookSecret),
  };
}
