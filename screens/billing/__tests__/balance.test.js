import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createId } from '../../../dev/fake-api/fixtureValues';
import { addPayment, createPayment } from '../../../dev/fake-api/routes/payments';
import { rootNavigation } from '../../../navigation/rootNavigation';
import { createProblemResponse, fakeApi, pressButton, renderApp } from '../../../test/renderApp';

async function renderBalance(account) {
  Object.assign(fakeApi.store.account, account);
  await renderApp({ routeName: ROUTES.BALANCE });
  await screen.findByText('Charges and payments');
}

it('shows the running balance after each entry', async () => {
  await renderBalance();

  const balances = await screen.findAllByText(/^Balance \$/);

  expect(balances.slice(0, 3).map(({ props }) => props.children)).toEqual([
    'Balance $50.00',
    'Balance $89.00',
    'Balance $0.00',
  ]);
});

it('opens the receipt of a payment', async () => {
  const paymentId = createId(100);
  fakeApi.store.ledgerEntries.find(({ kind }) => kind === 'payment').paymentId = paymentId;
  await renderBalance();

  await pressButton(/Visa 4242/);

  expect(rootNavigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.PAYMENT,
    params: { paymentId },
  });
});

it('shows a negative balance as credit', async () => {
  await renderBalance({ balanceCents: -1000, nextDueDate: null });

  expect(screen.getByText('In credit')).toBeOnTheScreen();
});

it('explains a balance below the minimum instead of offering to pay it', async () => {
  await renderBalance({ balanceCents: 40 });

  expect(screen.getByText(/below the \$1.00 minimum payment/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay $0.40' })).not.toBeOnTheScreen();
});

it('shows a pending payment instead of offering to pay again', async () => {
  addPayment(fakeApi.store, createPayment(9, { amountCents: 5000, status: 'pending' }));

  await renderBalance();

  await screen.findByText(/^Your \$50.00 payment will show here/);
  expect(screen.queryByRole('button', { name: 'Pay $50.00' })).not.toBeOnTheScreen();
});

it('shows a failure to load the entries as an error', async () => {
  fakeApi.setResponse('GET', '/ledger-entries', createProblemResponse(500, 'INTERNAL_ERROR'));

  await renderBalance();

  expect(await screen.findByText("We couldn't load your charges")).toBeOnTheScreen();
});

it('mounts only the visible rows of 2,000 entries', async () => {
  const [entry] = fakeApi.store.ledgerEntries;
  fakeApi.store.ledgerEntries = Array.from({ length: 2000 }, (_, index) => ({
    ...entry,
    id: String(index),
  }));

  await renderBalance();

  expect((await screen.findAllByText('Credit')).length).toBeLessThan(40);
});
