import Footnote from '../common/Footnote';
import MessageCard from '../common/MessageCard';
import DocumentChecklist from '../documents/DocumentChecklist';
import StepIntro from './StepIntro';
import UploadStepLayout from './UploadStepLayout';

export default function DocumentsStep({ header, settings, onContinue }) {
  const documentTypes = settings.requiredDocumentTypes;

  return (
    <UploadStepLayout header={header} documentTypes={documentTypes} onContinue={onContinue}>
      <StepIntro stepNumber={4} title="Your documents">
        Sending paperwork now makes your visit shorter.
      </StepIntro>
      {documentTypes.length > 0 ? (
        <>
          <DocumentChecklist types={documentTypes} />
          <Footnote icon="time-outline" text="You can submit before staff review them." />
        </>
      ) : (
        <MessageCard
          icon="checkmark"
          variant="success"
          title="Nothing to upload"
          message="Your program only needs your ID."
        />
      )}
    </UploadStepLayout>
  );
}
