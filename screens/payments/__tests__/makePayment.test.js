import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { addPayment, createPayment } from '../../../dev/fake-api/routes/payments';
import { rootNavigation } from '../../../navigation/rootNavigation';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  OFFLINE,
  openScreen,
  pressButton,
  quitAppOnceCached,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

const UNKNOWN_OUTCOME_TEXT = /We couldn't confirm your payment/;

function renderForm(adapters) {
  return renderApp({ routeName: ROUTES.MAKE_PAYMENT, adapters });
}

async function payFullBalance(adapters) {
  const usedAdapters = await renderForm(adapters);
  await pressButton('Pay $50.00');
  return usedAdapters;
}

function setPaymentReply(overrides) {
  const payment = createPayment(9, { amountCents: 5000, ...overrides });
  fakeApi.setResponse('POST', '/payments', { status: 201, body: payment });
  fakeApi.setResponse('GET', `/payments/${payment.id}`, { body: payment });
  return payment;
}

/** Returns the function that sends the reply. */
function deferPaymentReply() {
  let sendReply;
  fakeApi.setResponse('POST', '/payments', new Promise((resolve) => (sendReply = resolve)));
  return sendReply;
}

/** Resolves to the adapters, once the failure is shown and the route works again. */
async function payWithUnknownOutcome() {
  fakeApi.setResponse('POST', '/payments', createProblemResponse(504, 'HTTP_ERROR'));
  const adapters = await payFullBalance();
  await screen.findByText(UNKNOWN_OUTCOME_TEXT);
  fakeApi.setResponse('POST', '/payments', null);
  return adapters;
}

function listSentKeys() {
  return fakeApi.listRequests('POST', '/payments').map(({ headers }) => headers['idempotency-key']);
}

async function countKeysAtReceipt() {
  await screen.findByText('Payment received');
  return new Set(listSentKeys()).size;
}

const readRealClock = Date.now;

function setClockOffset(offsetMs) {
  Date.now = () => readRealClock() + offsetMs;
}

afterEach(() => setClockOffset(0));

describe('the result', () => {
  it('does not lead back to the pay button', async () => {
    await payFullBalance();

    await pressButton('Done');

    expect(rootNavigation.getCurrentRoute().name).toBe(ROUTES.HOME);
  });

  it('replaces the form while another screen covers it', async () => {
    const payment = setPaymentReply();
    const sendReply = deferPaymentReply();
    await payFullBalance();
    await openScreen(ROUTES.HELP);

    sendReply({ status: 201, body: payment });

    await waitFor(() =>
      expect(rootNavigation.getRootState().routes.map(({ name }) => name)).toEqual([
        ROUTES.TABS,
        ROUTES.PAYMENT,
        ROUTES.HELP,
      ]),
    );
  });

  it('gives the reason for a decline', async () => {
    setPaymentReply({ status: 'failed', failureCode: 'INSUFFICIENT_FUNDS' });

    await payFullBalance();

    expect(await screen.findByText(/doesn't have enough funds/)).toBeOnTheScreen();
  });

  it('offers a declined partial amount again', async () => {
    setPaymentReply({ amountCents: 2000, status: 'failed', failureCode: 'CARD_DECLINED' });
    await renderForm();
    await fillField('Amount', '20');
    await pressButton('Pay $20.00');

    await pressButton('Try again');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('$20.00');
  });

  it.each([
    [504, 'HTTP_ERROR', UNKNOWN_OUTCOME_TEXT],
    [422, 'CARD_EXPIRED', /Your payment didn't go through/],
  ])('of a %i reply is reported after the screen is closed', async (status, code, expectedText) => {
    const sendReply = deferPaymentReply();
    await payFullBalance();
    await pressButton('Close');

    sendReply(createProblemResponse(status, code));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens offline when the payment settled after its screen was closed', async () => {
    const payment = addPayment(fakeApi.store, createPayment(9, { status: 'pending' }));
    const params = { paymentId: payment.id };
    const adapters = await renderApp({ routeName: ROUTES.PAYMENT, params });
    await pressButton('Back to Home');
    await screen.findByText('$89.00 payment in progress');
    payment.status = 'succeeded';
    await quitAppOnceCached(adapters, '"status":"succeeded"');
    setNetworkState(OFFLINE);

    await renderApp({ routeName: ROUTES.PAYMENT, params, adapters });

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });

  it('shows progress, then "Still working", while the request has no reply', async () => {
    fakeApi.setResponse('POST', '/payments', new Promise(() => {}));

    await payFullBalance();

    await screen.findByText('Sending your payment');
    expect(await screen.findByText('Still working')).toBeOnTheScreen();
  });

  it('refreshes the balance when a polled payment settles', async () => {
    const payment = setPaymentReply({ status: 'pending' });
    await payFullBalance();
    await waitFor(() =>
      expect(fakeApi.listRequests('GET', `/payments/${payment.id}`).length).toBeGreaterThan(1),
    );

    payment.status = 'succeeded';
    Object.assign(fakeApi.store.account, { balanceCents: 0, nextDueDate: null });
    await pressButton('Done');

    expect(await screen.findByText('$0.00')).toBeOnTheScreen();
  });

  it('is the earlier payment when the server refuses a second one', async () => {
    const { id: paymentId } = setPaymentReply({ status: 'pending' });
    const refusal = createProblemResponse(409, 'PAYMENT_PENDING', { paymentId });
    fakeApi.setResponse('POST', '/payments', refusal);

    await payFullBalance();

    expect(await screen.findByText(/the payment you started earlier/)).toBeOnTheScreen();
  });
});

describe('the idempotency key', () => {
  it('is the same for a double tap', async () => {
    await renderForm();
    const payButton = await screen.findByRole('button', { name: 'Pay $50.00', disabled: false });

    fireEvent.press(payButton);
    fireEvent.press(payButton);

    expect(await countKeysAtReceipt()).toBe(1);
  });

  it('is reused after an unknown outcome, even with another amount', async () => {
    await payWithUnknownOutcome();
    await fillField('Amount', '20');

    await pressButton('Pay $20.00');

    expect(await countKeysAtReceipt()).toBe(1);
  });

  it('is reused after an unknown outcome and a restart', async () => {
    const adapters = await payWithUnknownOutcome();
    await quitAppOnceCached(adapters, listSentKeys()[0]);

    await payFullBalance(adapters);

    expect(await countKeysAtReceipt()).toBe(1);
  });

  it('is new a month after an unknown outcome', async () => {
    setClockOffset(-30 * 24 * 60 * 60 * 1000);
    const adapters = await payWithUnknownOutcome();
    await quitAppOnceCached(adapters, listSentKeys()[0]);
    setClockOffset(0);

    await payFullBalance(adapters);

    expect(await countKeysAtReceipt()).toBe(2);
  });

  it('is new after a decline', async () => {
    setPaymentReply({ status: 'failed', failureCode: 'CARD_DECLINED' });
    await payFullBalance();
    await pressButton('Try again');
    fakeApi.setResponse('POST', '/payments', null);

    await pressButton('Pay $50.00');

    expect(await countKeysAtReceipt()).toBe(2);
  });

  it('finds the receipt of a lost reply without sending the payment again', async () => {
    await payWithUnknownOutcome();

    addPayment(fakeApi.store, createPayment(9, { idempotencyKey: listSentKeys()[0] }));

    await screen.findByText('Payment received');
    expect(listSentKeys()).toHaveLength(1);
  });
});
