import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { rootNavigation } from '../../../navigation/rootNavigation';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  OFFLINE,
  pressButton,
  renderApp,
  setNetworkState,
  user,
} from '../../../test/renderApp';

describe('profile', () => {
  async function editCity() {
    await renderApp({ routeName: ROUTES.EDIT_PROFILE });
    await fillField('City', 'Reston');
  }

  it('saves a typed phone number as E.164', async () => {
    await renderApp({ routeName: ROUTES.EDIT_PROFILE });

    await fillField('Mobile number', '202.555.0188');
    await pressButton('Save changes');

    await screen.findByText('Your profile is saved');
    expect(fakeApi.store.client.phone).toBe('+12025550188');
  });

  it('saves a first phone number before the address is given', async () => {
    Object.assign(fakeApi.store.client, { phone: null, addressLine: null });
    await renderApp({ routeName: ROUTES.EDIT_PROFILE });

    await fillField('Mobile number', '202.555.0188');
    await pressButton('Save changes');

    expect(await screen.findByText('Your profile is saved')).toBeOnTheScreen();
  });

  it('explains an incomplete first phone number', async () => {
    fakeApi.store.client.phone = null;
    await renderApp({ routeName: ROUTES.EDIT_PROFILE });

    await fillField('Mobile number', '555-01');

    expect(await screen.findByText(/^Enter the full number/)).toBeOnTheScreen();
  });

  it('sends only the changed fields', async () => {
    await editCity();

    await pressButton('Save changes');

    await screen.findByText('Your profile is saved');
    expect(fakeApi.listRequests('PATCH', '/me')[0].body).toEqual({ city: 'Reston' });
  });

  it('keeps the edits when saving fails', async () => {
    fakeApi.setResponse('PATCH', '/me', createProblemResponse(500, 'INTERNAL_ERROR'));
    await editCity();

    await pressButton('Save changes');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Reston');
  });

  it('disables saving offline', async () => {
    await editCity();

    setNetworkState(OFFLINE);

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('keeps the edits when the user declines to discard them', async () => {
    await editCity();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Reston');
  });

  it('closes once the user discards the edits', async () => {
    await editCity();

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(rootNavigation.getCurrentRoute().name).toBe(ROUTES.HOME);
  });

  it('closes without asking after a save', async () => {
    await editCity();
    await pressButton('Save changes');
    await screen.findByText('Your profile is saved');

    await pressButton('Back');

    expect(rootNavigation.getCurrentRoute().name).toBe(ROUTES.HOME);
  });
});

describe('email change', () => {
  async function requestCode() {
    await renderApp({ routeName: ROUTES.EDIT_PROFILE });
    await pressButton('Change email');
    await fillField('New email address', 'Ana@Example.org');
    await pressButton('Send a code');
    await screen.findByText('Check your email');
  }

  async function changeEmail() {
    await requestCode();
    await fillField('6-digit code', '123456');
  }

  it('returns to the profile with the new address', async () => {
    await changeEmail();

    await screen.findByRole('heading', { name: 'Profile' });
    expect(screen.getByText('ana@example.org')).toBeOnTheScreen();
  });

  it('confirms a change that succeeded but whose reply was lost', async () => {
    fakeApi.setResponse('POST', '/me/email-change/verify', { status: 504, body: {} });
    await requestCode();
    fakeApi.store.client.email = 'ana@example.org';

    await fillField('6-digit code', '123456');

    expect(await screen.findByText('Your email is changed')).toBeOnTheScreen();
  });

  it('explains an address that is in use', async () => {
    const refusal = createProblemResponse(409, 'EMAIL_IN_USE');
    fakeApi.setResponse('POST', '/me/email-change/verify', refusal);

    await changeEmail();

    expect(await screen.findByText(/Another account already uses/)).toBeOnTheScreen();
  });
});

describe('privacy and security', () => {
  it("opens the program's privacy policy", async () => {
    await renderApp({ routeName: ROUTES.PRIVACY });

    await user.press(await screen.findByRole('link', { name: 'Privacy policy' }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  });

  it('signs out everywhere', async () => {
    await renderApp({ routeName: ROUTES.PRIVACY });

    await pressButton(/Sign out everywhere/);
    await pressButton('Sign out all phones');

    await screen.findByText('Continue with email');
    expect(fakeApi.listRequests('DELETE', '/auth/sessions')).toHaveLength(1);
  });
});

describe('account deletion', () => {
  it("erases a prospect's data from the phone", async () => {
    fakeApi.store.client.state = 'prospect';
    const { keyValueStore } = await renderApp({ routeName: ROUTES.ACCOUNT_DELETION });

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await screen.findByText('Your account is deleted');
    await waitFor(() => expect([...keyValueStore.values.values()].join()).not.toContain('Okafor'));
  });

  it("shows an enrolled client's request as pending", async () => {
    await renderApp({ routeName: ROUTES.ACCOUNT_DELETION });

    await pressButton('Request deletion');
    await pressButton('Send request');

    expect(await screen.findByText('We have your request')).toBeOnTheScreen();
  });

  it('cancels a pending request', async () => {
    fakeApi.store.accountDeletion = { status: 'pending', requestedAt: new Date().toISOString() };
    await renderApp({ routeName: ROUTES.ACCOUNT_DELETION });

    await pressButton('Cancel my request');

    expect(await screen.findByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
  });
});
