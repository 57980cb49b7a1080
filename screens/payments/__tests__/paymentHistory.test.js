import { act, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { addPayment, createPayment } from '../../../dev/fake-api/routes/payments';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  pressButton,
  renderApp,
  setNetworkState,
  user,
} from '../../../test/renderApp';

function renderHistory() {
  return renderApp({ routeName: ROUTES.PAYMENT_HISTORY });
}

function renderReceipt(overrides) {
  const { id: paymentId } = addPayment(fakeApi.store, createPayment(9, overrides));
  return renderApp({ routeName: ROUTES.PAYMENT, params: { paymentId } });
}

afterEach(() => jest.useRealTimers());

describe('the history', () => {
  it('has one heading for each month', async () => {
    fakeApi.store.payments = ['2027-01-06', '2026-12-19', '2026-12-02'].map((date, index) =>
      createPayment(index, { createdAt: `${date}T12:00:00Z` }),
    );

    await renderHistory();

    const headings = await screen.findAllByRole('heading', { name: /\d{4}$/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'December 2026']);
  });

  it("shows a failed payment's status and reason", async () => {
    await renderHistory();

    const name = /Balance · Autopay, \$89.00, Failed, .* Card declined/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('filters by purpose', async () => {
    await renderHistory();

    await user.press(await screen.findByRole('radio', { name: 'Unlock' }));

    await screen.findByRole('button', { name: /^Unlock code, / });
    expect(screen.getAllByRole('button', { name: /Paid/ })).toHaveLength(1);
  });

  it('updates a pending row when the payment settles', async () => {
    const payment = addPayment(
      fakeApi.store,
      createPayment(9, { amountCents: 1200, status: 'pending' }),
    );
    await renderHistory();
    await screen.findByRole('button', { name: /\$12.00, Pending/ });

    payment.status = 'succeeded';

    expect(await screen.findByRole('button', { name: /\$12.00, Paid/ })).toBeOnTheScreen();
  });

  it('says when there are no payments', async () => {
    fakeApi.store.payments = [];

    await renderHistory();

    expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
  });

  it('does not show an error as an empty list', async () => {
    fakeApi.setResponse('GET', '/payments', createProblemResponse(500, 'INTERNAL_ERROR'));

    await renderHistory();

    expect(await screen.findByText("We couldn't load your payments")).toBeOnTheScreen();
  });
});

describe('a receipt', () => {
  it('opens offline from the loaded history', async () => {
    await renderHistory();
    await screen.findByRole('button', { name: /^Enrolment, / });
    setNetworkState(OFFLINE);

    await pressButton(/^Enrolment, /);

    expect(await screen.findByText(fakeApi.store.payments.at(-1).receiptNo)).toBeOnTheScreen();
  });

  it('is shared as a PDF named after its number', async () => {
    const { temporaryFiles } = await renderReceipt({ receiptNo: 'PW-2027-004182' });

    await pressButton('Share PDF');

    await waitFor(() =>
      expect(temporaryFiles.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'Receipt-PW-2027-004182.pdf' }),
      ),
    );
  });

  it.each([
    ['staff_request', /added back to your balance/],
    ['late_success', /after it had failed/],
    ['device_not_active', /couldn't issue a code/],
  ])('explains a refund with the reason %s', async (refundReason, expectedText) => {
    await renderReceipt({ status: 'refunded', refundStatus: 'succeeded', refundReason });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says what is still overdue after a partial payment', async () => {
    Object.assign(fakeApi.store.account, { pastDueCents: 2000, compliance: 'overdue' });

    await renderReceipt({ balanceAfterCents: 5000 });

    expect(await screen.findByText('$20.00 is still overdue.')).toBeOnTheScreen();
  });

  it('loads on "Check again" once two minutes of polling have ended', async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    });
    await renderReceipt({ status: 'pending' });
    await screen.findByText('Back to Home');
    act(() => jest.advanceTimersByTime(120_000));
    const checkButton = await screen.findByRole('button', { name: 'Check again', disabled: false });
    fakeApi.store.payments[0].status = 'succeeded';

    await user.press(checkButton);

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });
});
