import { useMutation } from '@tanstack/react-query';
import { createAccountRecord, getAccountRecordPath } from '../api/accountRecords';
import { useShareFile } from './useShareFile';

/** Creates an account record and opens the share sheet with it. */
export function useShareAccountRecord() {
  const sharing = useShareFile();
  const creation = useMutation({
    mutationFn: createAccountRecord,
    onSuccess: ({ id, recordNo }) =>
      sharing.mutate({
        path: getAccountRecordPath(id),
        fileName: `account-record-${recordNo}.pdf`,
      }),
    meta: { skipsInvalidation: true },
  });

  return {
    shareAccountRecord: () => creation.mutate(),
    isPending: creation.isPending || sharing.isPending,
    error: creation.error,
  };
}
