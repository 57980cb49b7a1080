import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getPreferences, savePreferences } from '../api/preferences';

const PREFERENCES_KEY = ['preferences'];

export function usePreferences() {
  return useQuery({ queryKey: PREFERENCES_KEY, queryFn: getPreferences });
}

/** Sends only `category`, so a stale screen cannot undo an unsubscribe from an email. */
export function useSavePreference(category) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isOn) => savePreferences({ [category]: isOn }),
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: 'preferences' },
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_KEY, preferences),
  });
}
