import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { setApiUrl } from '../api/httpClient';
import { createPersistOptions, createQueryClient } from '../api/queryClient';
import { useAdapters } from './AdaptersContext';

function subscribeToConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    // Android's own test fails on some VPNs and filtered networks that do reach the API.
    useNativeReachability: false,
  });
  // NetInfo reports null until it knows, which is not offline.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
}

function subscribeToDeviceState(apiUrl) {
  let unsubscribeFromConnectivity = subscribeToConnectivity(apiUrl);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    // A suspended app misses network changes, and its reachability request times out.
    unsubscribeFromConnectivity();
    unsubscribeFromConnectivity = subscribeToConnectivity(apiUrl);
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
  };
}

/** Provides the persisted query cache, which refreshes at launch, on foreground and on reconnection. */
export function ServerDataProvider({ apiUrl, children }) {
  const { keyValueStore } = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(keyValueStore));

  useEffect(() => setApiUrl(apiUrl), [apiUrl]);
  useEffect(() => subscribeToDeviceState(apiUrl), [apiUrl]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
