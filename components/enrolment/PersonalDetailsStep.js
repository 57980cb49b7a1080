import { useMemo } from 'react';
import { useDraftForm } from '../../hooks/useEnrolment';
import { createPersonalDetailsFormSchema } from '../../utils/personalDetailsForm';
import FieldRow from '../common/FieldRow';
import FormTextField from '../common/FormTextField';
import AddressFields from '../profile/AddressFields';
import PhoneField from '../profile/PhoneField';
import DateOfBirthField from './DateOfBirthField';
import FormStepLayout from './FormStepLayout';
import StepIntro from './StepIntro';

export default function PersonalDetailsStep({ header, settings, onContinue }) {
  const schema = useMemo(() => createPersonalDetailsFormSchema(settings.country), [settings]);
  const form = useDraftForm(schema);
  const nameProps = { form, autoCapitalize: 'words', autoCorrect: false, maxLength: 60 };

  return (
    <FormStepLayout header={header} form={form} onContinue={onContinue}>
      <StepIntro stepNumber={1} title="About you">
        Enter your details as they appear on your licence.
      </StepIntro>
      <FieldRow>
        <FormTextField
          {...nameProps}
          name="firstName"
          nextName="lastName"
          label="First name"
          autoComplete="given-name"
        />
        <FormTextField
          {...nameProps}
          name="lastName"
          nextName="dob"
          label="Last name"
          autoComplete="family-name"
        />
      </FieldRow>
      <DateOfBirthField form={form} />
      <PhoneField form={form} nextName="licenceNumber" />
      <FormTextField
        form={form}
        name="licenceNumber"
        nextName="addressLine"
        label="Licence number"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={30}
      />
      <AddressFields form={form} />
    </FormStepLayout>
  );
}
