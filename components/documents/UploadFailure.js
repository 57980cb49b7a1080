import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { useDocumentUploads } from '../../context/DocumentUploadContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ErrorNotice from '../common/ErrorNotice';
import Footnote from '../common/Footnote';

// After these, the server would refuse the same files again.
const PERMANENT_STATUSES = [403, 409, 413, 422];

/** Why an upload failed, with the buttons that retry and discard it. */
export default function UploadFailure({ upload }) {
  const { cancelUpload, retryUpload } = useDocumentUploads();
  const isOffline = useIsOffline();
  const { noun } = DOCUMENT_TYPES[upload.type];
  const isRetryable = !PERMANENT_STATUSES.includes(upload.error.status);

  return (
    <>
      <ErrorNotice error={upload.error} />
      {isRetryable && isOffline && <Footnote text="Reconnect to try again." />}
      <ButtonRow>
        {isRetryable && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${noun} upload`}
            isCompact
            isDisabled={isOffline}
            onPress={() => retryUpload(upload)}
          />
        )}
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${noun} upload`}
          variant="secondary"
          isCompact
          onPress={() => cancelUpload(upload)}
        />
      </ButtonRow>
    </>
  );
}
