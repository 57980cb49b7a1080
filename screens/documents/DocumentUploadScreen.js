import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import ClientStateGuard from '../../components/common/ClientStateGuard';
import DiscardChangesGuard from '../../components/common/DiscardChangesGuard';
import Notice from '../../components/common/Notice';
import PageIntro from '../../components/common/PageIntro';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenLayout from '../../components/common/ScreenLayout';
import SubmitButton from '../../components/common/SubmitButton';
import FileSelection from '../../components/documents/FileSelection';
import { OPEN_STATES } from '../../constants/clientStates';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { useDocumentUploads } from '../../context/DocumentUploadContext';
import { useDocumentPicker } from '../../hooks/useDocumentPicker';
import { useDocuments } from '../../hooks/useDocuments';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { getMaxPageCount, PDF_MIME_TYPE } from '../../utils/documents';

const TITLE = 'Upload';

function getUploadLabel(files) {
  if (files.length > 1) return `Upload ${files.length} pages`;
  return files[0].mimeType === PDF_MIME_TYPE ? 'Upload PDF' : 'Upload photo';
}

function UploadForm({ type, replacesId, initialFiles, limits }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { startUpload } = useDocumentUploads();
  const [files, setFiles] = useState(initialFiles);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const picker = useDocumentPicker({
    type,
    replacesId,
    earlierFiles: files,
    limits,
    onPick: setFiles,
  });
  const { label, hint } = DOCUMENT_TYPES[type];
  const rejectReason = useDocuments().data?.find(({ id }) => id === replacesId)?.rejectReason;
  const hasFiles = files.length > 0;

  // Leaving waits for the render in which DiscardChangesGuard stops blocking it.
  useEffect(() => {
    if (isSubmitted) navigation.goBack();
  }, [isSubmitted, navigation]);

  function handleUpload() {
    startUpload({ type, replacesId, files });
    setIsSubmitted(true);
  }

  const footer = hasFiles && (
    <SubmitButton
      label={getUploadLabel(files)}
      icon="cloud-upload-outline"
      offlineReason="Reconnect to upload."
      disabledReason={picker.isPending ? 'Preparing your pages…' : undefined}
      isLoading={isSubmitted}
      onPress={handleUpload}
    />
  );

  return (
    <ScreenLayout title={TITLE} footer={footer}>
      <PageIntro title={label}>{hint}</PageIntro>
      {rejectReason && <Notice variant="warning" message={`Last time: ${rejectReason}`} />}
      {isOffline && !hasFiles && (
        <Notice
          variant="neutral"
          icon="cloud-offline"
          message="You'll need to reconnect before you can upload."
        />
      )}
      <FileSelection
        files={files}
        picker={picker}
        maxPageCount={getMaxPageCount(type, limits)}
        maxBytes={limits.maxDocumentBytes}
        onChange={setFiles}
      />
      <DiscardChangesGuard
        hasChanges={hasFiles && !isSubmitted}
        icon="cloud-upload-outline"
        title="Leave without uploading?"
        message="This document hasn't been sent to the program yet."
        confirmLabel="Discard and leave"
        cancelLabel="Stay here"
      />
    </ScreenLayout>
  );
}

/** `route.params.files` holds the pages that were recovered after Android killed the app. */
export default function DocumentUploadScreen({ route }) {
  const { documentType, replacesId, files = [] } = route.params;
  const settingsQuery = useProgramSettings();

  return (
    <ClientStateGuard allowedStates={OPEN_STATES} title={TITLE}>
      {settingsQuery.data ? (
        <UploadForm
          type={documentType}
          replacesId={replacesId}
          initialFiles={files}
          limits={settingsQuery.data.limits}
        />
      ) : (
        <ScreenLayout title={TITLE}>
          <QueryFallback query={settingsQuery} subject="this page" />
        </ScreenLayout>
      )}
    </ClientStateGuard>
  );
}
