import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getProfile, requestEmailChange, updateProfile, verifyEmailChange } from '../api/profile';

export const PROFILE_QUERY_KEY = ['profile'];

export function useProfile() {
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: getProfile });
}

function useProfileMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (client) => queryClient.setQueryData(PROFILE_QUERY_KEY, client),
  });
}

export function useUpdateProfile() {
  return useProfileMutation(updateProfile);
}

export function useRequestEmailChange() {
  return useMutation({ mutationFn: requestEmailChange, meta: { skipsInvalidation: true } });
}

export function useVerifyEmailChange() {
  return useProfileMutation(verifyEmailChange);
}
