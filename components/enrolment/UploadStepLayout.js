import { useDocuments } from '../../hooks/useDocuments';
import { listOutstandingTypes } from '../../utils/enrolmentReview';
import Button from '../common/Button';
import ScreenLayout from '../common/ScreenLayout';

/** The frame of a step that is complete once every one of `documentTypes` is uploaded. */
export default function UploadStepLayout({ header, documentTypes, onContinue, children }) {
  const documents = useDocuments().data ?? [];
  const isComplete = listOutstandingTypes(documents, documentTypes).length === 0;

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
