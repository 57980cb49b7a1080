import { noop, useMutation, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { uploadDocument } from '../api/documents';
import { DOCUMENT_TYPES } from '../constants/documentTypes';
import { useCaptureRecovery } from '../hooks/useCaptureRecovery';
import { createImageQueryOptions, DOCUMENTS_QUERY_KEY } from '../hooks/useDocuments';
import { showErrorToast, showSuccessToast } from '../services/feedback';
import { addUploadedDocument, PDF_MIME_TYPE } from '../utils/documents';
import { useAdapters } from './AdaptersContext';

/**
 * An upload that is in progress or, with an `error`, has failed.
 *
 * @typedef {object} Upload
 * @property {string} id
 * @property {import('../api/schema').DocumentType} type
 * @property {string} [replacesId]
 * @property {import('../utils/documentPreparation').PreparedFile[]} files
 * @property {AbortController} abortController
 * @property {number} sentFraction
 * @property {Error} [error]
 */

const DocumentUploadContext = createContext(null);

/** Holds the uploads above the navigator, so that they continue when the user leaves a screen. */
export function DocumentUploadProvider({ children }) {
  const { createUuid, documentFiles, temporaryFiles } = useAdapters();
  const queryClient = useQueryClient();
  const [uploads, setUploads] = useState([]);

  function updateUpload({ id }, changes) {
    setUploads((current) =>
      current.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  function removeUpload({ id }) {
    setUploads((current) => current.filter((item) => item.id !== id));
  }

  function cacheUploadedDocument(record, { files, replacesId }) {
    if (record.mime !== PDF_MIME_TYPE) {
      const imageQueryOptions = createImageQueryOptions(record, temporaryFiles);
      // Unlike setQueryData, this applies the `meta` that keeps the query out of storage.
      queryClient.query({ ...imageQueryOptions, initialData: files[0].uri }).catch(noop);
    }
    queryClient.setQueryData(
      DOCUMENTS_QUERY_KEY,
      (documents) => documents && addUploadedDocument(documents, record, replacesId),
    );
  }

  const { mutate: sendUpload } = useMutation({
    async mutationFn(upload) {
      const parts = await Promise.all(upload.files.map(documentFiles.createUploadPart));
      return uploadDocument(
        { ...upload, parts },
        {
          signal: upload.abortController.signal,
          onProgress: (sentFraction) => updateUpload(upload, { sentFraction }),
        },
      );
    },
    onSuccess(record, upload) {
      cacheUploadedDocument(record, upload);
      removeUpload(upload);
      showSuccessToast(`${DOCUMENT_TYPES[upload.type].label} uploaded`);
    },
    onError(error, upload) {
      if (upload.abortController.signal.aborted) return;
      updateUpload(upload, { error });
      showErrorToast(`Your ${DOCUMENT_TYPES[upload.type].noun} wasn't uploaded`);
    },
  });

  function cancelUpload(upload) {
    upload.abortController.abort();
    removeUpload(upload);
  }

  /** Cancels an earlier upload of the same type, except for `other`, which can repeat. */
  function startUpload({ type, replacesId, files }) {
    if (type !== 'other') uploads.filter((item) => item.type === type).forEach(cancelUpload);
    const abortController = new AbortController();
    const upload = { id: createUuid(), type, replacesId, files, abortController, sentFraction: 0 };
    setUploads((current) => [...current, upload]);
    sendUpload(upload);
  }

  function retryUpload(upload) {
    removeUpload(upload);
    startUpload(upload);
  }

  // The provider unmounts when the session ends.
  const cancelAllUploads = useEffectEvent(() => uploads.forEach(cancelUpload));
  useEffect(() => () => cancelAllUploads(), []);
  useCaptureRecovery(startUpload);

  return (
    <DocumentUploadContext value={{ uploads, startUpload, cancelUpload, retryUpload }}>
      {children}
    </DocumentUploadContext>
  );
}

export function useDocumentUploads() {
  return use(DocumentUploadContext);
}
