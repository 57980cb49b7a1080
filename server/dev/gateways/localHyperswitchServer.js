import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';

/**
 * @typedef {object} ChargeBehavior
 * @property {string | null} [status] The Hyperswitch status to record, such as 'failed' for a
 *   decline. Default: 'succeeded'. With null, the request is lost before anything is recorded.
 * @property {'send' | 'drop' | 'withhold'} [reply] 'drop' closes the connection, and 'withhold'
 *   leaves it open until the caller's timeout. Default: 'send'.
 */

const TOKEN_PREFIX = 'token_';

function sendError(response, status, code, message) {
  response.status(status).json({ error: { type: 'invalid_request', code, message } });
}

function sendResource(response, resource) {
  if (resource) response.json(resource);
  else sendError(response, 404, 'HE_02', 'resource does not exist');
}

function createPaymentRouter({ payments, cards }, getChargeBehavior) {
  function saveCard(body, response) {
    const methodId = `pm_${randomUUID()}`;
    cards.set(methodId, body.customer.id);
    response.json({
      payment_id: body.payment_id,
      status: 'succeeded',
      payment_method_id: methodId,
    });
  }

  function chargeCard(body, response) {
    const { payment_id: paymentId, amount, customer } = body;
    const methodId = body.recurring_details?.data ?? body.payment_token?.slice(TOKEN_PREFIX.length);
    if (payments.has(paymentId)) return sendError(response, 400, 'HE_01', 'duplicate payment_id');
    if (cards.get(methodId) !== customer.id) return sendResource(response, null);

    const { status = 'succeeded', reply = 'send' } = getChargeBehavior(body) ?? {};
    const payment = { payment_id: paymentId, customer_id: customer.id, amount, status };
    if (status) payments.set(paymentId, payment);

    if (reply === 'drop') response.destroy();
    else if (reply === 'send' && status) response.json(payment);
    else if (reply === 'send') sendError(response, 500, 'HE_00', 'payment was not recorded');
  }

  function cancelPayment({ params }, response) {
    const payment = payments.get(params.id);
    if (!payment) return sendResource(response, null);
    if (!payment.status.startsWith('requires_')) {
      return sendError(response, 400, 'IR_16', `cannot cancel with status=${payment.status}`);
    }
    payment.status = 'cancelled';
    response.json(payment);
  }

  return express
    .Router()
    .post('/payments', ({ body }, response) =>
      body.payment_type === 'setup_mandate' ? saveCard(body, response) : chargeCard(body, response),
    )
    .get('/payments/:id', ({ params }, response) => sendResource(response, payments.get(params.id)))
    .post('/payments/:id/cancel', cancelPayment);
}

function createCardRouter({ cards }) {
  function listCards({ params }, response) {
    const methods = [...cards]
      .filter(([, customerId]) => customerId === params.id)
      .map(([methodId]) => ({
        payment_method_id: methodId,
        payment_token: TOKEN_PREFIX + methodId,
      }));
    response.json({ customer_payment_methods: methods });
  }

  function deleteCard({ params }, response) {
    const isDeleted = cards.delete(params.id);
    sendResource(response, isDeleted && { payment_method_id: params.id, deleted: true });
  }

  return express
    .Router()
    .get('/customers/:id/payment_methods', listCards)
    .delete('/payment_methods/:id', deleteCard);
}

function createRefundRouter({ payments, refunds }) {
  function createRefund({ body }, response) {
    const { refund_id: refundId, payment_id: paymentId } = body;
    if (refunds.has(refundId)) return sendError(response, 400, 'HE_01', 'duplicate refund_id');
    if (payments.get(paymentId)?.status !== 'succeeded') return sendResource(response, null);
    refunds.set(refundId, { refund_id: refundId, payment_id: paymentId, status: 'succeeded' });
    response.json(refunds.get(refundId));
  }

  return express
    .Router()
    .post('/refunds', createRefund)
    .get('/refunds/:id', ({ params }, response) => sendResource(response, refunds.get(params.id)));
}

/**
 * Serves the part of the Hyperswitch API that the processor gateway uses, on a free loopback port.
 * In the result, `payments` and `refunds` map ids to Hyperswitch objects, and `cards` maps each
 * payment method id to its customer id.
 *
 * @param {object} [options]
 * @param {(body: object) => ChargeBehavior | undefined} [options.getChargeBehavior] Called with the
 *   request body of each charge that is not a duplicate.
 */
export async function startLocalHyperswitchServer({ getChargeBehavior = () => ({}) } = {}) {
  const state = { payments: new Map(), refunds: new Map(), cards: new Map() };
  const server = express()
    .use(express.json())
    .use(createPaymentRouter(state, getChargeBehavior))
    .use(createCardRouter(state), createRefundRouter(state))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { ...state, url: `http://127.0.0.1:${server.address().port}`, close };
}
