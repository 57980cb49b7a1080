import FieldRow from '../common/FieldRow';
import FormTextField from '../common/FormTextField';

export default function AddressFields({ form }) {
  const sharedProps = { form, autoCapitalize: 'words', autoCorrect: false };

  return (
    <>
      <FormTextField
        {...sharedProps}
        name="addressLine"
        nextName="city"
        label="Street address"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        maxLength={120}
      />
      <FormTextField
        {...sharedProps}
        name="city"
        nextName="region"
        label="City"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        maxLength={60}
      />
      <FieldRow>
        <FormTextField
          {...sharedProps}
          name="region"
          nextName="postalCode"
          label="State or region"
          autoComplete="postal-address-region"
          textContentType="addressState"
          maxLength={60}
        />
        <FormTextField
          {...sharedProps}
          name="postalCode"
          label="Postcode"
          autoCapitalize="characters"
          autoComplete="postal-code"
          maxLength={12}
        />
      </FieldRow>
    </>
  );
}
