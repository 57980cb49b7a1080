import FormTextField from '../common/FormTextField';

export default function PhoneField({ form, nextName }) {
  return (
    <FormTextField
      form={form}
      name="phone"
      nextName={nextName}
      label="Mobile number"
      inputMode="tel"
      autoComplete="tel"
      maxLength={30}
    />
  );
}
