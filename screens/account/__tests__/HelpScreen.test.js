import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { fakeApi, pressButton, renderApp } from '../../../test/renderApp';

it('dials the support number', async () => {
  await renderApp({ routeName: ROUTES.HELP });

  await pressButton('Call us');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+17035550100');
});

it('expands an answer', async () => {
  await renderApp({ routeName: ROUTES.HELP });

  await pressButton('How do I check in?');

  expect(screen.getByText(/opens 60 minutes before/)).toBeOnTheScreen();
});

it('says nothing of unlock codes where the program sells none', async () => {
  fakeApi.store.programSettings.unlockFeeCents = null;

  await renderApp({ routeName: ROUTES.HELP });

  await screen.findByText('Fees');
  expect(screen.queryAllByText(/unlock code/i)).toEqual([]);
});
