// Importing this module gives each test a new fake API and a connected phone.
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { httpClient } from '../api/httpClient';
import App from '../App';
import { ROUTES } from '../constants/routes';
import { startFakeApi } from '../dev/fake-api/fakeApi';
import { openTab, rootNavigation } from '../navigation/rootNavigation';
import { createTestAdapters } from './adapters/testAdapters';
import { sendNodeRequest } from './nodeHttpAdapter';

const TAB_NAMES = [
  ROUTES.HOME,
  ROUTES.PAYMENT_HISTORY,
  ROUTES.CENTRES,
  ROUTES.INBOX,
  ROUTES.ACCOUNT,
];
export const ONLINE = { isConnected: true, isInternetReachable: true };
export const OFFLINE = { isConnected: false, isInternetReachable: false };

/** @type {Awaited<ReturnType<typeof startFakeApi>>} */
export const fakeApi = {};
export const user = userEvent.setup();

const networkListeners = new Set();
let networkState;

httpClient.defaults.adapter = sendNodeRequest;

beforeEach(async () => {
  Object.assign(fakeApi, await startFakeApi({ port: 0, host: '127.0.0.1' }));
  networkState = ONLINE;
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });
});

afterEach(() => fakeApi.close());

export function setNetworkState(nextState) {
  networkState = nextState;
  act(() => networkListeners.forEach((listener) => listener(nextState)));
}

/** The third argument of `fakeApi.setResponse` for a refusal. */
export function createProblemResponse(status, code, extensions) {
  return { status, body: { title: 'Error', status, code, detail: code, ...extensions } };
}

export async function openScreen(routeName, params) {
  await act(async () => {
    if (TAB_NAMES.includes(routeName)) openTab(routeName);
    else rootNavigation.navigate(routeName, params);
  });
}

/** Launches the whole app, signed in by default, and opens `routeName` if it is given. */
export async function renderApp({ routeName, params, adapters = createTestAdapters() } = {}) {
  render(<App adapters={adapters} apiUrl={fakeApi.url} />);
  await waitFor(() => expect(rootNavigation.isReady()).toBe(true));
  if (routeName) await openScreen(routeName, params);
  return adapters;
}

/** Waits until the stored query cache contains `text`, then kills the app. */
export async function quitAppOnceCached(adapters, text) {
  await waitFor(() => expect(adapters.keyValueStore.values.get('query-cache')).toContain(text));
  screen.unmount();
}

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Replaces the text of the field and leaves it, as one paste. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  await fireEventAsync(field, 'blur');
}
