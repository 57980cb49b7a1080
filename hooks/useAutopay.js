import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getAutopay, saveAutopay } from '../api/autopay';

const QUERY_KEY = ['autopay'];

export function useAutopay() {
  return useQuery({ queryKey: QUERY_KEY, queryFn: getAutopay });
}

export function useSaveAutopay() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveAutopay,
    onSuccess: (autopay) => queryClient.setQueryData(QUERY_KEY, autopay),
  });
}
