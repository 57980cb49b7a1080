import { ID_DOCUMENT_TYPES } from '../../constants/documentTypes';
import IdScanCards from '../documents/IdScanCards';
import StepIntro from './StepIntro';
import UploadStepLayout from './UploadStepLayout';

export default function IdScanStep({ header, onContinue }) {
  return (
    <UploadStepLayout header={header} documentTypes={ID_DOCUMENT_TYPES} onContinue={onContinue}>
      <StepIntro stepNumber={3} title="Scan your ID">
        Lay it flat in good light, with all four corners showing.
      </StepIntro>
      <IdScanCards />
    </UploadStepLayout>
  );
}
