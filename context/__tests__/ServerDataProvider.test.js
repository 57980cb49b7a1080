import { useQuery } from '@tanstack/react-query';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, NativeModules, Text } from 'react-native';
import OfflineAnnouncement from '../../components/common/OfflineAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AdaptersContext } from '../AdaptersContext';
import { ServerDataProvider } from '../ServerDataProvider';

// NetInfo's own JavaScript runs here, over a mock of its native module.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});
jest.useFakeTimers();

const API_URL = 'https://api.example.org';
const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };
const ADAPTERS = { keyValueStore: { getItem: jest.fn(), setItem: jest.fn() } };
const getBalance = jest.fn(async () => 5000);

function ConnectionStatus() {
  useQuery({ queryKey: ['balance'], queryFn: getBalance });
  return <Text>{useIsOffline() ? 'offline' : 'online'}</Text>;
}

function setNativeState(nativeState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderProvider(nativeState) {
  setNativeState(nativeState);
  await renderAsync(
    <AdaptersContext value={ADAPTERS}>
      <ServerDataProvider apiUrl={API_URL}>
        <ConnectionStatus />
        <OfflineAnnouncement />
      </ServerDataProvider>
    </AdaptersContext>,
  );
  await advanceTime(10);
}

async function setAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
  await advanceTime(10);
}

beforeEach(() => {
  global.fetch = jest.fn(async () => ({ ok: true }));
});

it('tests reachability against the API', async () => {
  await renderProvider(WIFI);

  expect(fetch).toHaveBeenCalledWith(`${API_URL}/health`, expect.anything());
});

it('is offline on a network that does not reach the API', async () => {
  fetch.mockRejectedValue(new Error('connection refused'));

  await renderProvider({ ...WIFI, isInternetReachable: true });

  expect(screen.getByText('offline')).toBeOnTheScreen();
});

it('is online on a network that reaches the API but that Android has not validated', async () => {
  await renderProvider({ ...WIFI, isInternetReachable: false });

  expect(screen.getByText('online')).toBeOnTheScreen();
});

it('announces that the phone is offline', async () => {
  await renderProvider(NO_NETWORK);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("You're offline");
});

describe('on returning to the foreground', () => {
  it('detects a connection that was restored in the background', async () => {
    await renderProvider(NO_NETWORK);
    await setAppState('background');
    setNativeState(WIFI);

    await setAppState('active');

    expect(screen.getByText('online')).toBeOnTheScreen();
  });

  it('refetches stale data', async () => {
    await renderProvider(WIFI);
    await setAppState('background');
    await advanceTime(31_000);

    await setAppState('active');

    expect(getBalance).toHaveBeenCalledTimes(2);
  });
});
