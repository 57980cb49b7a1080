import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { ROUTES } from '../../../constants/routes';
import { createId } from '../../../dev/fake-api/fixtureValues';
import { addPayment, createUnlockPayment } from '../../../dev/fake-api/routes/payments';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  pressButton,
  quitAppOnceCached,
  renderApp,
  setNetworkState,
  user,
} from '../../../test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const BUY_LABEL = 'Pay $35.00 and get code';
const SERVER_ERROR = createProblemResponse(500, 'INTERNAL_ERROR');

function createPurchase() {
  const payment = createUnlockPayment(9, {});
  payment.unlockCode.code = '05827346';
  return payment;
}

function renderPurchaseForm() {
  return renderApp({ routeName: ROUTES.BUY_UNLOCK_CODE });
}

function renderCode({ id }) {
  return renderApp({ routeName: ROUTES.UNLOCK_CODE, params: { unlockCodeId: id } });
}

function addSecondDevice() {
  const [device] = fakeApi.store.devices;
  const vehicle = { ...device.vehicle, model: 'Odyssey' };
  fakeApi.store.devices.push({ ...device, id: createId(199), serial: 'SA-310552', vehicle });
}

describe('a purchase', () => {
  it('takes two taps from Home', async () => {
    await renderApp();

    await pressButton('Unlock code');
    await pressButton(BUY_LABEL);

    expect(await screen.findByText('Your unlock code')).toBeOnTheScreen();
  });

  it('preselects none of several vehicles', async () => {
    addSecondDevice();

    await renderPurchaseForm();

    expect(await screen.findByText('Choose the vehicle to unlock.')).toBeOnTheScreen();
  });

  it('is for the chosen vehicle', async () => {
    addSecondDevice();
    await renderPurchaseForm();

    await user.press(await screen.findByRole('radio', { name: /Odyssey/ }));
    await pressButton(BUY_LABEL);

    expect(await screen.findByText('2021 Honda Odyssey · SA-310552')).toBeOnTheScreen();
  });

  it('shows a valid code for the device first', async () => {
    addPayment(fakeApi.store, createPurchase());

    await renderPurchaseForm();

    await screen.findByText('You already have a code');
    expect(screen.getByText('0582 7346')).toBeOnTheScreen();
  });

  it('shows the new fee after a refusal for a changed fee', async () => {
    await renderPurchaseForm();
    await screen.findByText(BUY_LABEL);
    fakeApi.store.programSettings.unlockFeeCents = 4000;
    fakeApi.setResponse('POST', '/unlock-codes', createProblemResponse(409, 'UNLOCK_FEE_CHANGED'));

    await pressButton(BUY_LABEL);

    await screen.findByText(/The unlock fee has changed/);
    expect(await screen.findByText('Pay $40.00 and get code')).toBeOnTheScreen();
  });

  it('is not offered by a program without an unlock fee', async () => {
    fakeApi.store.programSettings.unlockFeeCents = null;

    await renderPurchaseForm();

    expect(await screen.findByText(/doesn't sell unlock codes/)).toBeOnTheScreen();
  });

  it('is not offered without an active device', async () => {
    fakeApi.store.devices[0].status = 'removed';

    await renderPurchaseForm();

    expect(await screen.findByText('No active device')).toBeOnTheScreen();
  });

  it('is allowed for a suspended, overdue client', async () => {
    fakeApi.store.client.state = 'suspended';
    Object.assign(fakeApi.store.account, { pastDueCents: 5000, compliance: 'overdue' });
    await renderPurchaseForm();

    await pressButton(BUY_LABEL);

    expect(await screen.findByText('Your unlock code')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderPurchaseForm();
    await screen.findByRole('button', { name: BUY_LABEL, disabled: false });

    setNetworkState(OFFLINE);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  it('does not open the card form offline', async () => {
    fakeApi.store.paymentMethods = [];
    await renderPurchaseForm();
    await screen.findByText(BUY_LABEL);

    setNetworkState(OFFLINE);

    expect(screen.getByRole('button', { name: 'Add a card' })).toBeDisabled();
  });

  it('that is pending opens its code when it settles', async () => {
    const purchase = createPurchase();
    addPayment(fakeApi.store, { ...purchase, status: 'pending', unlockCode: null });
    await renderApp({ routeName: ROUTES.PAYMENT, params: { paymentId: purchase.id } });
    await screen.findByText('Back to Home');

    fakeApi.store.payments.shift();
    addPayment(fakeApi.store, purchase);

    expect(await screen.findByText('Your unlock code')).toBeOnTheScreen();
  });
});

describe('a code', () => {
  it('opens offline after a restart, although every request after the purchase failed', async () => {
    const adapters = await renderPurchaseForm();
    await screen.findByText(BUY_LABEL);
    fakeApi.setResponse('POST', '/unlock-codes', { body: { payment: createPurchase() } });
    fakeApi.setResponse('GET', '/unlock-codes', SERVER_ERROR);
    fakeApi.setResponse('GET', '/home', SERVER_ERROR);
    await pressButton(BUY_LABEL);
    await quitAppOnceCached(adapters, 'vehicleModel');
    setNetworkState(OFFLINE);
    await renderApp({ adapters });

    await pressButton(/^Unlock code 0 5 8 2/);

    await screen.findByText('2021 Honda Civic · SA-204817');
    expect(screen.getByText('0582 7346')).toBeOnTheScreen();
  });

  it("opens from Home's data when the history cannot load", async () => {
    fakeApi.setResponse('GET', '/unlock-codes', SERVER_ERROR);

    await renderCode(addPayment(fakeApi.store, createPurchase()).unlockCode);

    expect(await screen.findByText('0582 7346')).toBeOnTheScreen();
  });

  it('is read digit by digit', async () => {
    await renderCode(addPayment(fakeApi.store, createPurchase()).unlockCode);

    expect(await screen.findByLabelText('0 5 8 2 7 3 4 6')).toBeOnTheScreen();
  });

  it('is copied without its space', async () => {
    await renderCode(addPayment(fakeApi.store, createPurchase()).unlockCode);

    await pressButton('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('05827346');
  });

  it("that is refunded is not offered as valid, although the phone's clock is before its expiry", async () => {
    addPayment(fakeApi.store, createPurchase()).unlockCode.isRefunded = true;

    await renderPurchaseForm();

    expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
  });

  it('that is past its expiry is marked expired', async () => {
    await renderApp({ routeName: ROUTES.UNLOCK_HISTORY });

    await pressButton(/Expired$/);

    expect(await screen.findByText('This code has expired')).toBeOnTheScreen();
  });
});

describe.each([ROUTES.BUY_UNLOCK_CODE, ROUTES.UNLOCK_CODE, ROUTES.UNLOCK_HISTORY])(
  'the %s screen',
  (routeName) => {
    it.each([
      ['with content', null, () => screen.findByText(/2021 Honda Civic/)],
      ['while loading', new Promise(() => {}), () => screen.findByLabelText('Loading')],
      ['after an error', SERVER_ERROR, () => screen.findByText('Try again')],
    ])('offers the support number %s', async (description, response, waitForState) => {
      fakeApi.setResponse('GET', '/unlock-codes', response);

      await renderApp({ routeName, params: { unlockCodeId: fakeApi.store.unlockCodes[0].id } });

      await waitForState();
      expect(await screen.findByText(/Call \(703\) 555-0100/)).toBeOnTheScreen();
    });
  },
);
