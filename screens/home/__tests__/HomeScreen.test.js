import { screen } from '@testing-library/react-native';
import { createId, getInstantFromNow } from '../../../dev/fake-api/fixtureValues';
import {
  fakeApi,
  OFFLINE,
  pressButton,
  quitAppOnceCached,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

async function launchAndQuit() {
  const adapters = await renderApp();
  await quitAppOnceCached(adapters, 'unreadCount');
  return adapters;
}

describe('content', () => {
  it.each([
    ['prospect', 'Not enrolled yet'],
    ['enrolled_pending', 'Awaiting installation'],
    ['installed', 'Device installed'],
    ['suspended', 'Suspended'],
    ['closed', 'Account closed'],
  ])('shows the badge and the balance of a client who is %s', async (state, expectedBadge) => {
    fakeApi.store.client.state = state;

    await renderApp();

    expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
    expect(screen.getByText(/\$50\.00/)).toBeOnTheScreen();
  });

  it('shows a negative balance as credit', async () => {
    Object.assign(fakeApi.store.account, { balanceCents: -1000, nextDueDate: null });

    await renderApp();

    expect(await screen.findByText('In credit')).toBeOnTheScreen();
  });

  it('says how much of the balance is overdue', async () => {
    Object.assign(fakeApi.store.account, { pastDueCents: 2000, compliance: 'overdue' });

    await renderApp();

    expect(await screen.findByText(/\$20\.00 overdue since/)).toBeOnTheScreen();
  });

  it('reads a valid unlock code digit by digit', async () => {
    const expiresAt = getInstantFromNow(50, 'hour');
    fakeApi.store.unlockCodes = [
      { id: createId(2), code: '58207346', expiresAt, vehicle: { model: 'Civic' } },
    ];

    await renderApp();

    const name = 'Unlock code 5 8 2 0 7 3 4 6, Civic, expires in 2 days';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('leads a prospect to the first unfinished step', async () => {
    fakeApi.store.client.state = 'prospect';
    fakeApi.store.completedEnrolmentSteps = [1, 2, 5];

    await renderApp();

    expect(await screen.findByText('Next: scan your ID. Nothing to pay yet.')).toBeOnTheScreen();
  });
});

describe('without a reply from the server', () => {
  it('loads after a retry', async () => {
    fakeApi.setFaultMode('500');
    await renderApp();
    await screen.findByText("We couldn't load your account");

    fakeApi.setFaultMode('none');
    await pressButton('Try again');

    expect(await screen.findByText('$50.00')).toBeOnTheScreen();
  });

  it('renders from the cache before the reply arrives', async () => {
    const adapters = await launchAndQuit();
    fakeApi.setResponse('GET', '/home', new Promise(() => {}));

    await renderApp({ adapters });

    expect(screen.getByText('$50.00')).toBeOnTheScreen();
  });

  it('shows the cached account under the banner on an offline launch', async () => {
    const adapters = await launchAndQuit();
    setNetworkState(OFFLINE);

    await renderApp({ adapters });

    expect(screen.getByRole('alert', { name: /Offline/ })).toBeOnTheScreen();
    expect(screen.getByText('$50.00')).toBeOnTheScreen();
  });

  it('shows no banner while reachability is unknown', async () => {
    setNetworkState({ isConnected: true, isInternetReachable: null });

    await renderApp();

    await screen.findByText('$50.00');
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });
});
