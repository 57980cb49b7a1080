import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useAddPaymentMethod } from '../../hooks/usePaymentMethods';
import { SIZES } from '../../styles/tokens';
import { cardFormSchema } from '../../utils/cardForm';
import ErrorNotice from '../common/ErrorNotice';
import Footnote from '../common/Footnote';
import FormTextField from '../common/FormTextField';
import SubmitButton from '../common/SubmitButton';
import ToggleRow from '../common/ToggleRow';
import CardFields from './CardFields';

const EMPTY_CARD = { number: '', expiry: '', cvc: '', postalCode: '', isDefault: false };

/** With `isCompact`, the save button directly follows the fields that are being edited. */
export default function AddCardForm({ isFirstCard, isCompact, onAdded }) {
  const addition = useAddPaymentMethod();
  const form = useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: EMPTY_CARD,
    mode: 'onTouched',
  });
  const { field: defaultField } = useController({ control: form.control, name: 'isDefault' });
  const [isEditingPostcode, setIsEditingPostcode] = useState(false);
  const isButtonAbovePostcode = isCompact && !isEditingPostcode;

  const handleSubmit = form.handleSubmit((card) => {
    Keyboard.dismiss();
    addition.mutate(card, { onSuccess: onAdded });
  });

  const saveButton = (
    <SubmitButton
      label="Save card"
      offlineReason="Reconnect to save this card."
      isLoading={addition.isPending}
      onPress={handleSubmit}
    />
  );

  return (
    <>
      <CardFields form={form} />
      {isButtonAbovePostcode && saveButton}
      <FormTextField
        form={form}
        name="postalCode"
        label="Billing postcode (optional)"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={12}
        onFocus={() => setIsEditingPostcode(true)}
        onEndEditing={() => setIsEditingPostcode(false)}
      />
      {!isFirstCard && (
        <ToggleRow
          title="Make this my default"
          isOn={defaultField.value}
          onChange={defaultField.onChange}
          style={styles.toggle}
        />
      )}
      <ErrorNotice error={addition.error} />
      {!isButtonAbovePostcode && saveButton}
      <Footnote
        icon="lock-closed-outline"
        text="We keep only the brand, last 4 digits and expiry."
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: SIZES.touchTarget, paddingVertical: 0 },
});
