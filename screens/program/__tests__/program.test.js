import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { rootNavigation } from '../../../navigation/rootNavigation';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  pressButton,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

const ENDED_TERM = { status: 'ended', daysServed: 180, daysRemaining: 0 };

async function renderProgram(termOverrides) {
  Object.assign(fakeApi.store.programTerm, termOverrides);
  const adapters = await renderApp({ routeName: ROUTES.PROGRAM });
  await screen.findByText('Your court or DMV decides the final date.');
  return adapters;
}

describe('the term', () => {
  it.each([
    ['days to go', '131'],
    ['days served', '50 of 181'],
    ['estimated remaining cost', '$406.00'],
  ])('shows the %s while it is running', async (figureName, expectedText) => {
    await renderProgram();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when no dates are set', async () => {
    await renderProgram({ status: 'not_set', startDate: null, endDate: null, changes: [] });

    expect(screen.getByText('No dates yet')).toBeOnTheScreen();
  });

  it('says when it is indefinite', async () => {
    await renderProgram({ status: 'indefinite', endDate: null, daysRemaining: null });

    expect(screen.getByText('No end date')).toBeOnTheScreen();
  });

  it('lists a change with its reason', async () => {
    await renderProgram();

    expect(screen.getByText(/As stated in the court order/)).toBeOnTheScreen();
  });

  it('offers the support number after a recent extension', async () => {
    Object.assign(fakeApi.store.programTerm.changes[0], {
      kind: 'extended',
      summary: 'Extended by 30 days',
      createdAt: new Date().toISOString(),
    });

    await renderProgram();

    expect(await screen.findByText('Call (703) 555-0100')).toBeOnTheScreen();
  });

  it('leads to booking the removal once it has ended', async () => {
    fakeApi.store.appointments = [];
    await renderProgram(ENDED_TERM);

    await pressButton(/Book the removal/);

    expect(rootNavigation.getCurrentRoute()).toMatchObject({
      name: ROUTES.SLOT_PICKER,
      params: { service: 'removal' },
    });
  });

  it('omits the steps to removal once the device is removed', async () => {
    await renderProgram({ ...ENDED_TERM, activeDeviceCount: 0, removalDate: '2026-12-05' });

    expect(screen.queryByText('Steps to removal')).toBeNull();
  });
});

describe('the account record', () => {
  it('opens the share sheet with the PDF', async () => {
    const { temporaryFiles } = await renderProgram();

    await pressButton('Create and share PDF');

    await waitFor(() =>
      expect(temporaryFiles.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'account-record-AR-000042.pdf' }),
      ),
    );
  });

  it('explains a refusal', async () => {
    const refusal = createProblemResponse(429, 'RATE_LIMITED', { retryAfterSeconds: 600 });
    fakeApi.setResponse('POST', '/account-records', refusal);
    await renderProgram();

    await pressButton('Create and share PDF');

    expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderProgram();

    setNetworkState(OFFLINE);

    expect(screen.getByRole('button', { name: 'Create and share PDF' })).toBeDisabled();
  });
});
