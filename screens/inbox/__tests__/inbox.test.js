import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { createId } from '../../../dev/fake-api/fixtureValues';
import { createTestAdapters } from '../../../test/adapters/testAdapters';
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

const UNREAD_TITLE = 'A document needs another upload';
const SERVER_ERROR = createProblemResponse(500, 'INTERNAL_ERROR');

async function openInbox(pushState) {
  const adapters = createTestAdapters();
  Object.assign(adapters.push, pushState);
  await renderApp({ routeName: ROUTES.INBOX, adapters });
  await screen.findAllByText(UNREAD_TITLE);
  return adapters;
}

describe('inbox', () => {
  it('labels only unread notifications as unread', async () => {
    await openInbox();

    expect(screen.getAllByRole('button', { name: /, unread, / })).toHaveLength(2);
  });

  it("lowers the tab's count before the server replies", async () => {
    fakeApi.store.notifications[0].deepLink = 'pacewell://home';
    fakeApi.setResponse('POST', `/notifications/${createId(600)}/read`, new Promise(() => {}));
    await openInbox();

    await user.press(screen.getByText(UNREAD_TITLE));

    expect(await screen.findByLabelText('Inbox tab, 1 unread')).toBeOnTheScreen();
  });

  it("clears the tab's count when all are marked read", async () => {
    await openInbox();

    await pressButton('Mark all read');

    expect(await screen.findByLabelText('Inbox tab')).toBeOnTheScreen();
  });

  it('reports a failure to mark all read', async () => {
    fakeApi.setResponse('POST', '/notifications/read-all', SERVER_ERROR);
    await openInbox();

    await pressButton('Mark all read');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('opens a news item in full after an offline restart', async () => {
    const adapters = await openInbox();
    await quitAppOnceCached(adapters, UNREAD_TITLE);
    setNetworkState(OFFLINE);
    await renderApp({ routeName: ROUTES.INBOX, adapters });

    await pressButton(/^Get your device ready/);

    await screen.findByRole('heading', { name: 'Get your device ready for cold weather' });
    expect(screen.getByText(/before any garage visit/)).not.toHaveProp('numberOfLines');
  });

  it('mounts only the visible rows of 2,000', async () => {
    const [notification] = fakeApi.store.notifications;
    fakeApi.store.notifications = Array.from({ length: 2000 }, (_, index) => ({
      ...notification,
      id: createId(index),
    }));

    await openInbox();

    expect(screen.getAllByText(UNREAD_TITLE).length).toBeLessThan(50);
  });

  it('explains an empty inbox', async () => {
    fakeApi.store.notifications = [];

    await renderApp({ routeName: ROUTES.INBOX });

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});

describe('push', () => {
  function expectRegisteredToken(expectedToken) {
    return waitFor(() => expect(fakeApi.store.preferences.pushToken).toBe(expectedToken));
  }

  it('does not prompt until the user asks', async () => {
    const { push } = await openInbox();

    expect(push.permission).toBe('undetermined');
  });

  it('registers the token once the user allows notifications', async () => {
    await openInbox();

    await pressButton(/Turn on notifications/);

    await expectRegisteredToken('device-token');
  });

  it('registers a changed token', async () => {
    const { push } = await openInbox({ permission: 'granted' });
    await expectRegisteredToken('device-token');

    act(() => push.emit('token', { token: 'rotated-token', platform: 'ios' }));

    await expectRegisteredToken('rotated-token');
  });

  it('offers Settings after a denial', async () => {
    await openInbox({ promptResult: 'denied' });
    await pressButton(/Turn on notifications/);

    await pressButton(/Open Settings/);

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('registers the token on returning from Settings with the permission', async () => {
    const { push } = await openInbox({ permission: 'denied' });
    act(() => focusManager.setFocused(false));

    push.permission = 'granted';
    act(() => focusManager.setFocused(true));

    await expectRegisteredToken('device-token');
  });

  it('refreshes the data when a push arrives in the foreground', async () => {
    const { push } = await openInbox();
    const { notifications } = fakeApi.store;
    notifications.unshift({ ...notifications[0], id: createId(699), title: 'Payment received' });

    act(() => push.emit('received'));

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });
});
