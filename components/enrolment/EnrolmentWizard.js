import { useState } from 'react';
import { REVIEW_STEP } from '../../constants/enrolmentSteps';
import { useWizardNavigation } from '../../hooks/useWizardNavigation';
import BookingStep from './BookingStep';
import DocumentsStep from './DocumentsStep';
import IdScanStep from './IdScanStep';
import PersonalDetailsStep from './PersonalDetailsStep';
import ReviewStep from './ReviewStep';
import StepListSheet from './StepListSheet';
import VehicleStep from './VehicleStep';
import WizardHeader from './WizardHeader';

const STEP_COMPONENTS = {
  1: PersonalDetailsStep,
  2: VehicleStep,
  3: IdScanStep,
  4: DocumentsStep,
  5: BookingStep,
  [REVIEW_STEP]: ReviewStep,
};

export default function EnrolmentWizard({ settings, completedSteps, onLeave }) {
  const { step, stepNumber, openStep, openNextStep, openPreviousStep } = useWizardNavigation();
  const [isStepListOpen, setIsStepListOpen] = useState(false);
  const Step = STEP_COMPONENTS[step];

  return (
    <>
      <Step
        header={
          <WizardHeader
            stepNumber={stepNumber}
            onBack={openPreviousStep}
            onShowSteps={() => setIsStepListOpen(true)}
          />
        }
        settings={settings}
        onContinue={openNextStep}
        onOpenStep={openStep}
      />
      <StepListSheet
        isOpen={isStepListOpen}
        onClose={() => setIsStepListOpen(false)}
        completedSteps={completedSteps}
        onSelect={openStep}
        onLeave={onLeave}
      />
    </>
  );
}
