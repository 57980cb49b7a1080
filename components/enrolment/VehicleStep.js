import { useDraftForm } from '../../hooks/useEnrolment';
import { vehicleFormSchema } from '../../utils/vehicleForm';
import VehicleFields from '../vehicles/VehicleFields';
import FormStepLayout from './FormStepLayout';
import StepIntro from './StepIntro';

export default function VehicleStep({ header, onContinue }) {
  const form = useDraftForm(vehicleFormSchema);

  return (
    <FormStepLayout header={header} form={form} onContinue={onContinue}>
      <StepIntro stepNumber={2} title="Your vehicle">
        Tell us which vehicle the device goes in.
      </StepIntro>
      <VehicleFields form={form} />
    </FormStepLayout>
  );
}
