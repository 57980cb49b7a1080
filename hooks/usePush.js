import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { savePushToken } from '../api/notifications';
import { useAdapters } from '../context/AdaptersContext';
import { openPhoneSettings } from '../services/externalLinks';
import { showErrorToast } from '../services/feedback';
import { useIsOffline } from './useIsOffline';

const PERMISSION_KEY = ['pushPermission'];
const LAST_TAP_STORAGE_KEY = 'last-tapped-push';
const REGISTRATION_RETRY_COUNT = 5;

/** `changePermission` prompts while the phone still allows a prompt, and opens Settings after. */
export function usePushPermission() {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  // It is always stale, so returning from Settings reads it again.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: push.getPermission,
    networkMode: 'always',
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
    onError: showErrorToast,
    meta: { skipsInvalidation: true },
  });

  function changePermission() {
    if (permission === 'undetermined') requestPermission();
    else openPhoneSettings();
  }

  return { permission, changePermission };
}

/** Sends this phone's token once the permission is granted, and again whenever it changes. */
export function usePushRegistration() {
  const { push } = useAdapters();
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();
  const { mutate: registerToken } = useMutation({
    mutationFn: async (changedToken) => savePushToken(changedToken ?? (await push.getToken())),
    retry: REGISTRATION_RETRY_COUNT,
    meta: { skipsInvalidation: true },
  });

  useEffect(() => {
    if (permission !== 'granted' || isOffline) return undefined;
    registerToken();
    const subscription = push.addTokenListener(registerToken);
    return () => subscription.remove();
  }, [permission, isOffline, push, registerToken]);
}

/** Calls `onTap({ id, deepLink })` once for each tapped push. */
export function usePushTaps(onTap) {
  const { push, keyValueStore } = useAdapters();

  const handleTap = useEffectEvent(async ({ notificationId, deepLink }) => {
    if (!notificationId) return;
    // Android can deliver the launch intent again when the app is reopened from recent apps.
    if (notificationId === (await keyValueStore.getItem(LAST_TAP_STORAGE_KEY))) return;
    onTap({ id: notificationId, deepLink });
    await keyValueStore.setItem(LAST_TAP_STORAGE_KEY, notificationId);
  });

  useEffect(() => {
    const subscription = push.addTapListener((data) => handleTap(data));
    return () => subscription.remove();
  }, [push]);
}

/** A push means that the account changed, so one received in the foreground refetches its data. */
export function useRefreshOnPush() {
  const { push } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(() => {
    const subscription = push.addReceivedListener(() => queryClient.invalidateQueries());
    return () => subscription.remove();
  }, [push, queryClient]);
}
