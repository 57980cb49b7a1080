import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  cancelAccountDeletion,
  getAccountDeletion,
  requestAccountDeletion,
} from '../api/accountDeletion';
import { useSession } from '../context/SessionContext';
import { showSuccessToast } from '../services/feedback';

const queryKey = ['accountDeletion'];

const RESULT_MESSAGES = {
  none: 'Your request is cancelled',
  pending: 'Your request is sent',
  completed: 'Your account is deleted',
};

export function useAccountDeletion() {
  return useQuery({ queryKey, queryFn: getAccountDeletion });
}

// The toast is shown here because a completed deletion unmounts the screen that started it.
function useDeletionMutation(mutationFn) {
  const queryClient = useQueryClient();
  const { endSession } = useSession();

  return useMutation({
    mutationFn,
    async onSuccess(deletion) {
      if (deletion.status === 'completed') await endSession();
      else queryClient.setQueryData(queryKey, deletion);
      showSuccessToast(RESULT_MESSAGES[deletion.status]);
    },
  });
}

export function useRequestAccountDeletion() {
  return useDeletionMutation(requestAccountDeletion);
}

export function useCancelAccountDeletion() {
  return useDeletionMutation(cancelAccountDeletion);
}
