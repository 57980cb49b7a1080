import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { showErrorToast } from '../services/feedback';
import { useIsOffline } from './useIsOffline';

/** Returns the `refreshing` and `onRefresh` props that refetch every query in use. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries({}, { throwOnError: true }).catch(showErrorToast);
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing && !isOffline, onRefresh: handleRefresh };
}
