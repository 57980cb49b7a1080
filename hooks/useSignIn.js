import { useMutation } from '@tanstack/react-query';
import {
  deleteAllSessions,
  deleteSession,
  requestSignInCode,
  verifySignInCode,
} from '../api/sessions';
import { useSession } from '../context/SessionContext';

const meta = { skipsInvalidation: true };

export function useRequestSignInCode() {
  return useMutation({ mutationFn: requestSignInCode, meta });
}

export function useVerifySignInCode() {
  const { startSession } = useSession();
  return useMutation({ mutationFn: verifySignInCode, onSuccess: startSession, meta });
}

/** Erases this phone's data even when the server cannot be reached. */
export function useSignOut() {
  const { endSession } = useSession();
  return useMutation({ mutationFn: deleteSession, onSettled: endSession, meta });
}

export function useSignOutEverywhere() {
  const { endSession } = useSession();
  return useMutation({ mutationFn: deleteAllSessions, onSuccess: endSession, meta });
}
