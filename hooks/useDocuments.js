import { queryOptions, useQuery } from '@tanstack/react-query';
import { getDocumentFilePath, listDocuments } from '../api/documents';
import { downloadFile } from '../api/files';
import { useAdapters } from '../context/AdaptersContext';
import { createFileName } from '../utils/documents';
import { useHome } from './useHome';

export const DOCUMENTS_QUERY_KEY = ['documents'];

export function useDocuments() {
  return useQuery({ queryKey: DOCUMENTS_QUERY_KEY, queryFn: listDocuments });
}

/** The data is the URI of a temporary file, which is deleted when the session ends. */
export function createImageQueryOptions({ id, mime }, temporaryFiles) {
  return queryOptions({
    queryKey: ['documentImage', id],
    async queryFn() {
      const bytes = await downloadFile(getDocumentFilePath(id));
      return temporaryFiles.saveFile({ fileName: createFileName(id, mime), mimeType: mime, bytes });
    },
    // A document's file never changes, so invalidation must not download it again.
    staleTime: 'static',
    meta: { isMemoryOnly: true },
  });
}

export function useDocumentImage(record) {
  const { temporaryFiles } = useAdapters();
  return useQuery(createImageQueryOptions(record, temporaryFiles));
}

/** A closed account can read its documents, but not add to them. */
export function useCanUploadDocuments() {
  return useHome().data?.client.state !== 'closed';
}
