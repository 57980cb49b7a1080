import { useDocumentUploads } from '../../context/DocumentUploadContext';
import { useDocuments } from '../../hooks/useDocuments';
import { listNeededTypes } from '../../utils/enrolmentReview';
import Button from '../common/Button';
import ScreenLayout from '../common/ScreenLayout';

/** The frame of a step that offers Continue once each of `documentTypes` is sent or uploading. */
export default function UploadStepLayout({ header, documentTypes, onContinue, children }) {
  const documents = useDocuments().data ?? [];
  const { uploads } = useDocumentUploads();
  const isComplete = listNeededTypes(documentTypes, { documents, uploads }).length === 0;

  return (
    <ScreenLayout
      header={header}
      isRefreshable
      footer={
        <Button
          label={isComplete ? 'Continue' : 'Do this later'}
          variant={isComplete ? 'primary' : 'secondary'}
          onPress={onContinue}
        />
      }
    >
      {children}
    </ScreenLayout>
  );
}
