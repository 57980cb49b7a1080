import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ROUTES } from '../../../constants/routes';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  OFFLINE,
  pressButton,
  quitAppOnceCached,
  renderApp,
  setNetworkState,
  user,
} from '../../../test/renderApp';

const DEFAULT_WINDOW = Dimensions.get('window');

function renderCards() {
  return renderApp({ routeName: ROUTES.PAYMENT_METHODS });
}

function setDisplay(windowSize, keyboardHeight) {
  Dimensions.set({ window: windowSize });
  useKeyboardState.mockImplementation((select) => select({ height: keyboardHeight }));
}

async function fillCardSheet() {
  const adapters = await renderCards();
  await pressButton('Add a card');
  await fillField('Card number', '378282246310005');
  await fillField('Expiry', '845');
  await fillField('Security code', '7391');
  return adapters;
}

async function requestRemoval(cardName) {
  await renderCards();
  await pressButton(new RegExp(`^${cardName}`));
  await pressButton(`Remove ${cardName}`);
}

beforeEach(() => setDisplay(DEFAULT_WINDOW, 0));

describe('adding a card', () => {
  it('sends the card without its formatting', async () => {
    await fillCardSheet();

    await user.press(screen.getByRole('switch', { name: 'Make this my default' }));
    await pressButton('Save card');

    await screen.findByText('American Express •••• 0005');
    expect(fakeApi.listRequests('POST', '/payment-methods').map(({ body }) => body)).toEqual([
      { number: '378282246310005', expMonth: 8, expYear: 2045, cvc: '7391', isDefault: true },
    ]);
  });

  it('stores no card number or security code on the phone', async () => {
    const adapters = await fillCardSheet();

    await pressButton('Save card');
    await quitAppOnceCached(adapters, 'american-express');

    expect([...adapters.keyValueStore.values.values()].join()).not.toMatch(/3782 ?822463|"7391"/);
  });

  it('shows an error on leaving a mistyped number', async () => {
    await fillCardSheet();

    await fillField('Card number', '378282246310004');

    expect(await screen.findByText('Check the card number')).toBeOnTheScreen();
  });

  it('keeps what was typed when the bank refuses the card', async () => {
    fakeApi.setResponse('POST', '/payment-methods', createProblemResponse(422, 'CARD_REFUSED'));
    await fillCardSheet();

    await pressButton('Save card');

    await screen.findByText(/Your bank didn't accept this card/);
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('3782 822463 10005');
  });

  it('discards the number when the sheet closes', async () => {
    await fillCardSheet();

    await pressButton('Close');
    await pressButton('Add a card');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('');
  });

  it('puts the save button directly under the security code above a 360 x 640 keyboard', async () => {
    setDisplay({ width: 360, height: 640, scale: 2, fontScale: 1 }, 290);

    await fillCardSheet();

    const controls = screen.getAllByLabelText(/^(Close|Security code|Save card|Billing postcode)/);
    expect(controls.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
      'Security code',
      'Save card',
      'Billing postcode (optional)',
    ]);
  });

  it('is disabled offline', async () => {
    await renderCards();
    await screen.findByText('Visa •••• 4242');

    setNetworkState(OFFLINE);

    expect(screen.getByRole('button', { name: 'Add a card' })).toBeDisabled();
  });
});

it('moves the default marker', async () => {
  await renderCards();

  await pressButton(/^Mastercard ending 4444/);
  await pressButton('Make Mastercard ending 4444 the default');

  expect(await screen.findByRole('button', { name: /^Mastercard.*Default/ })).toBeOnTheScreen();
});

describe('removing a card', () => {
  it('removes it from the list after confirmation', async () => {
    await requestRemoval('Mastercard ending 4444');

    await pressButton('Remove card');

    await screen.findByText('Mastercard 4444 removed');
    expect(screen.queryByText('Mastercard •••• 4444')).not.toBeOnTheScreen();
  });

  it('succeeds when an earlier request removed it', async () => {
    const path = `/payment-methods/${fakeApi.store.paymentMethods[1].id}`;
    fakeApi.setResponse('DELETE', path, createProblemResponse(404, 'NOT_FOUND'));
    await requestRemoval('Mastercard ending 4444');

    await pressButton('Remove card');

    expect(await screen.findByText('Mastercard 4444 removed')).toBeOnTheScreen();
  });

  it('offers another card for autopay after the refusal', async () => {
    await requestRemoval('Visa ending 4242');

    await pressButton('Switch autopay card');
    await pressButton('Save autopay');

    expect(await screen.findByText('You can now remove Visa 4242.')).toBeOnTheScreen();
  });

  it('shows the refusal when only the server knows that autopay uses the card', async () => {
    const path = `/payment-methods/${fakeApi.store.paymentMethods[1].id}`;
    fakeApi.setResponse('DELETE', path, createProblemResponse(409, 'METHOD_USED_BY_AUTOPAY'));
    await requestRemoval('Mastercard ending 4444');

    await pressButton('Remove card');

    expect(await screen.findByRole('button', { name: 'Switch autopay card' })).toBeOnTheScreen();
  });
});
