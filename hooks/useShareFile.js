import { useMutation } from '@tanstack/react-query';
import { downloadFile } from '../api/files';
import { useAdapters } from '../context/AdaptersContext';
import { showErrorToast } from '../services/feedback';

/** Downloads the API file at `path` and opens the phone's share sheet. */
export function useShareFile() {
  const { temporaryFiles } = useAdapters();

  return useMutation({
    async mutationFn({ path, fileName, mimeType = 'application/pdf' }) {
      const bytes = await downloadFile(path);
      const uri = await temporaryFiles.saveFile({ fileName, mimeType, bytes });
      await temporaryFiles.shareFile({ uri, fileName, mimeType });
    },
    onError: (error) => showErrorToast(error),
    meta: { skipsInvalidation: true },
  });
}
