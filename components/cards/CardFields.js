import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../styles/tokens';
import {
  detectCardType,
  formatCardNumberText,
  formatExpiryText,
  isCardNumberValid,
  isExpiryComplete,
} from '../../utils/cardForm';
import { extractDigits } from '../../utils/text';
import FieldRow from '../common/FieldRow';
import FormTextField from '../common/FormTextField';
import Icon from '../common/Icon';
import CardBrandBadge from './CardBrandBadge';

function useFocusAdvance(form, isPreviousFieldComplete, fieldName) {
  useEffect(() => {
    if (isPreviousFieldComplete && !form.getValues(fieldName)) form.setFocus(fieldName);
  }, [form, isPreviousFieldComplete, fieldName]);
}

/** The required fields of a card. */
export default function CardFields({ form }) {
  const [number, expiry] = useWatch({ control: form.control, name: ['number', 'expiry'] });
  const { type: brand, code } = detectCardType(number);
  useFocusAdvance(form, isCardNumberValid(number), 'expiry');
  useFocusAdvance(form, isExpiryComplete(expiry), 'cvc');

  return (
    <>
      <FormTextField
        form={form}
        name="number"
        nextName="expiry"
        label="Card number"
        inputMode="numeric"
        autoComplete="cc-number"
        formatText={formatCardNumberText}
        inputStyle={styles.numberInput}
        trailing={
          brand ? (
            <CardBrandBadge brand={brand} />
          ) : (
            <Icon name="card-outline" size={24} color={COLORS.inputBorder} />
          )
        }
      />
      <FieldRow>
        <FormTextField
          form={form}
          name="expiry"
          nextName="cvc"
          label="Expiry"
          placeholder="MM / YY"
          inputMode="numeric"
          autoComplete="cc-exp"
          formatText={formatExpiryText}
        />
        <FormTextField
          form={form}
          name="cvc"
          nextName="postalCode"
          label="Security code"
          placeholder={`${code.size} digits`}
          inputMode="numeric"
          autoComplete="cc-csc"
          secureTextEntry
          maxLength={4}
          formatText={extractDigits}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  numberInput: { paddingRight: SPACING.xs },
});
