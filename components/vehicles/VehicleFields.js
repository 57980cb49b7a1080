import { useWatch } from 'react-hook-form';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hasInvalidCheckDigit } from '../../utils/vehicleForm';
import FieldRow from '../common/FieldRow';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';

const CHECK_DIGIT_WARNING =
  'This VIN may have a typo. Compare it with your registration. If it matches, you can continue.';

/** The fields of a `form` that uses `vehicleFormSchema`. */
export default function VehicleFields({ form }) {
  const vin = useWatch({ control: form.control, name: 'vin' }) ?? '';
  const warning = hasInvalidCheckDigit(vin) ? CHECK_DIGIT_WARNING : null;
  useAnnouncement(warning);
  const wordProps = { form, autoCapitalize: 'words', autoCorrect: false };
  const codeProps = { form, autoCapitalize: 'characters', autoCorrect: false };

  return (
    <>
      <FieldRow>
        <FormTextField {...wordProps} name="make" nextName="model" label="Make" maxLength={40} />
        <FormTextField {...wordProps} name="model" nextName="year" label="Model" maxLength={60} />
      </FieldRow>
      <FieldRow>
        <FormTextField
          form={form}
          name="year"
          nextName="plate"
          label="Year"
          inputMode="numeric"
          maxLength={4}
        />
        <FormTextField {...codeProps} name="plate" nextName="vin" label="Plate" maxLength={12} />
      </FieldRow>
      <FormTextField
        {...codeProps}
        name="vin"
        label="VIN"
        hint="17 characters, on your registration or driver's door."
        maxLength={40}
      />
      {warning && <Notice variant="warning" message={warning} />}
    </>
  );
}
