import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  renderApp,
  setNetworkState,
  user,
} from '../../../test/renderApp';

async function toggleNewsletters() {
  await renderApp({ routeName: ROUTES.PREFERENCES });
  await user.press(await screen.findByRole('switch', { name: 'Newsletters' }));
}

it('sends only the changed category', async () => {
  await toggleNewsletters();

  await screen.findByText('Newsletters turned on');
  expect(fakeApi.listRequests('PUT', '/preferences')[0].body).toEqual({ newsletters: true });
});

it('moves the switch before the server replies', async () => {
  fakeApi.setResponse('PUT', '/preferences', new Promise(() => {}));

  await toggleNewsletters();

  await waitFor(() => expect(screen.getByRole('switch', { name: 'Newsletters' })).toBeChecked());
});

it('moves the switch back when saving fails', async () => {
  fakeApi.setResponse('PUT', '/preferences', createProblemResponse(500, 'INTERNAL_ERROR'));

  await toggleNewsletters();

  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('switch', { name: 'Newsletters' })).not.toBeChecked();
});

it('disables the switches offline', async () => {
  await renderApp({ routeName: ROUTES.PREFERENCES });
  await screen.findByText('Newsletters');

  setNetworkState(OFFLINE);

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(3);
});
