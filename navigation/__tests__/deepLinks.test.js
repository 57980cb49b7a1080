import { readFileSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { ROUTES } from '../../constants/routes';
import { createId } from '../../dev/fake-api/fixtureValues';
import { createTestAdapters } from '../../test/adapters/testAdapters';
import { fakeApi, fillField, pressButton, renderApp } from '../../test/renderApp';
import { resolveDeepLink } from '../deepLinks';
import { rootNavigation } from '../rootNavigation';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

// The server publishes every link template as an example of Notification.deepLink.
const SERVER_TEMPLATES = readFileSync('server/openapi.yaml', 'utf8').match(/pacewell:\/\/\S+/g);

const RECORD_ID = createId(699);
const DOCUMENT_PUSH = { notificationId: createId(600), deepLink: 'pacewell://documents' };
const EXPECTED_ROUTES = {
  'pacewell://home': { name: ROUTES.HOME },
  'pacewell://inbox': { name: ROUTES.INBOX },
  'pacewell://inbox/:id': { name: ROUTES.NOTIFICATION, params: { notificationId: RECORD_ID } },
  'pacewell://balance': { name: ROUTES.BALANCE },
  'pacewell://pay': { name: ROUTES.MAKE_PAYMENT },
  'pacewell://payments/:id': { name: ROUTES.PAYMENT, params: { paymentId: RECORD_ID } },
  'pacewell://payment-methods': { name: ROUTES.PAYMENT_METHODS },
  'pacewell://autopay': { name: ROUTES.AUTOPAY },
  'pacewell://unlock-codes': { name: ROUTES.UNLOCK_HISTORY },
  'pacewell://documents': { name: ROUTES.DOCUMENTS },
  'pacewell://appointments/:id': { name: ROUTES.APPOINTMENT, params: { appointmentId: RECORD_ID } },
  'pacewell://notes': { name: ROUTES.NOTES },
  'pacewell://profile': { name: ROUTES.EDIT_PROFILE },
  'pacewell://privacy': { name: ROUTES.PRIVACY },
  'pacewell://program': { name: ROUTES.PROGRAM },
  'pacewell://vehicles': { name: ROUTES.VEHICLES },
};

function expectRoute(expectedRoute) {
  return waitFor(() => expect(rootNavigation.getCurrentRoute()).toMatchObject(expectedRoute));
}

async function launchFromPush(options) {
  const adapters = createTestAdapters(options);
  adapters.push.pendingTap = DOCUMENT_PUSH;
  return renderApp({ adapters });
}

async function signIn() {
  await pressButton('Continue with email');
  await fillField('Email address', 'dana@example.org');
  await pressButton('Email me a code');
  await fillField('6-digit code', '012345');
}

beforeEach(() => {
  Linking.getLinkingURL.mockReturnValue(null);
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  for (const resource of ['notifications', 'payments', 'appointments']) {
    fakeApi.setResponse('GET', `/${resource}/${RECORD_ID}`, { status: 404 });
  }
});

describe('from the inbox', () => {
  it.each(SERVER_TEMPLATES)('opens the screen of %s', async (template) => {
    fakeApi.store.notifications[0].deepLink = template.replace(':id', RECORD_ID);
    await renderApp({ routeName: ROUTES.INBOX });

    await pressButton(/^A document needs another upload/);

    await expectRoute(EXPECTED_ROUTES[template]);
  });
});

describe('from a push', () => {
  it('opens its screen while the app is running', async () => {
    const { push } = await renderApp();

    await act(async () => push.emit('tap', DOCUMENT_PUSH));

    await expectRoute({ name: ROUTES.DOCUMENTS });
  });

  it('opens its screen on a cold start', async () => {
    await launchFromPush();

    await expectRoute({ name: ROUTES.DOCUMENTS });
  });

  it('opens Home on the launch after a cold start', async () => {
    const adapters = await launchFromPush();
    await expectRoute({ name: ROUTES.DOCUMENTS });
    screen.unmount();

    await renderApp({ adapters });

    await screen.findByText('Dana');
    await expectRoute({ name: ROUTES.HOME });
  });

  it('opens its screen after sign-in', async () => {
    await launchFromPush({ isSignedIn: false });

    await signIn();

    await expectRoute({ name: ROUTES.DOCUMENTS });
  });

  it('marks its notification as read', async () => {
    await launchFromPush();

    await waitFor(() => expect(fakeApi.store.notifications[0].readAt).not.toBeNull());
  });

  it('opens the inbox for an unknown link', async () => {
    const { push } = await renderApp();

    await act(async () => push.emit('tap', { ...DOCUMENT_PUSH, deepLink: 'pacewell://rewards' }));

    await expectRoute({ name: ROUTES.INBOX });
  });
});

describe('from a URL', () => {
  it('opens its screen while the app is running', async () => {
    await renderApp();
    const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

    await act(async () => handleUrlEvent({ url: 'pacewell://notes' }));

    await expectRoute({ name: ROUTES.NOTES });
  });

  it.each(['pacewell://notes', 'pacewell://inbox'])('opens %s on a cold start', async (url) => {
    Linking.getLinkingURL.mockReturnValue(url);

    await renderApp();

    await expectRoute(EXPECTED_ROUTES[url]);
  });

  it('opens its screen after sign-in', async () => {
    await renderApp({ adapters: createTestAdapters({ isSignedIn: false }) });
    Linking.getLinkingURL.mockReturnValue('pacewell://notes');

    await signIn();

    await expectRoute({ name: ROUTES.NOTES });
  });

  it('does not open the same URL on the next mount', async () => {
    Linking.getLinkingURL.mockReturnValue('pacewell://notes');
    await renderApp();
    await expectRoute({ name: ROUTES.NOTES });
    screen.unmount();

    await renderApp();

    await screen.findByText('Dana');
    await expectRoute({ name: ROUTES.HOME });
  });

  it.each([
    ['pacewell://documents/?source=email', ROUTES.DOCUMENTS],
    ['pacewell://payments/123', ROUTES.INBOX],
    ['pacewell://payments/:id', ROUTES.INBOX],
  ])('resolves %s to %s', (url, expectedRouteName) => {
    expect(resolveDeepLink(url).routeName).toBe(expectedRouteName);
  });
});
