import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  getNotification,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../api/notifications';
import { findCachedItem, updateCachedPages } from '../api/pagedCache';
import { CURSOR_PAGINATION } from '../api/queryClient';
import { openDeepLink } from '../navigation/deepLinks';
import { homeQueryOptions } from './useHome';
import { useIsOffline } from './useIsOffline';

const INBOX_KEY = ['notifications'];

function markCachedItemsRead(queryClient, isTarget) {
  const readAt = new Date().toISOString();
  updateCachedPages(queryClient, INBOX_KEY, (items) =>
    items.map((item) => (isTarget(item) ? { ...item, readAt } : item)),
  );
}

function updateUnreadCount(queryClient, computeCount) {
  queryClient.setQueryData(
    homeQueryOptions.queryKey,
    (home) => home && { ...home, unreadCount: computeCount(home.unreadCount) },
  );
}

/** A tab stays mounted, so the list and the unread count are refetched each time it is focused. */
export function useInbox() {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      for (const queryKey of [INBOX_KEY, homeQueryOptions.queryKey]) {
        queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    }, [queryClient]),
  );

  return useInfiniteQuery({
    queryKey: INBOX_KEY,
    queryFn: ({ pageParam }) => listNotifications(pageParam),
    ...CURSOR_PAGINATION,
  });
}

/** Starts from the inbox's copy, so that it opens offline. */
export function useNotification(notificationId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['notification', notificationId],
    queryFn: () => getNotification(notificationId),
    initialData: () => findCachedItem(queryClient, INBOX_KEY, notificationId),
  });
}

/** Returns a function that opens a notification's screen and, when online, marks it as read. */
export function useOpenNotification() {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationRead,
    // If the request fails, the refetch after every mutation restores the unread state.
    onMutate(notificationId) {
      if (findCachedItem(queryClient, INBOX_KEY, notificationId)?.readAt) return;
      markCachedItemsRead(queryClient, ({ id }) => id === notificationId);
      updateUnreadCount(queryClient, (count) => Math.max(count - 1, 0));
    },
  });

  return function openNotification({ id, deepLink, readAt }) {
    if (id && !readAt && !isOffline) markRead(id);
    openDeepLink(deepLink);
  };
}

export function useMarkAllRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess() {
      markCachedItemsRead(queryClient, ({ readAt }) => !readAt);
      updateUnreadCount(queryClient, () => 0);
    },
  });
}
