import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { COLORS, SHADOWS, SPACING, TYPOGRAPHY } from '../../styles/tokens';
import { formatCents } from '../../utils/money';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import FieldError from '../common/FieldError';

const MAX_AMOUNT_LENGTH = 14;

function listPresets({ balanceCents, pastDueCents }, minPaymentCents) {
  const isPartlyPastDue = pastDueCents >= minPaymentCents && pastDueCents < balanceCents;
  return [
    { label: 'Full balance', cents: balanceCents },
    ...(isPartlyPastDue ? [{ label: 'Overdue', cents: pastDueCents }] : []),
  ];
}

function describeAmount(amount, { balanceCents, currency }, minPaymentCents) {
  return amount.error
    ? `From ${formatCents(minPaymentCents, currency)} to ${formatCents(balanceCents, currency)}`
    : `Leaves ${formatCents(balanceCents - amount.cents, currency)} to pay`;
}

/** @param {{ amount: ReturnType<import('../../hooks/usePaymentAmount').usePaymentAmount> }} props */
export default function AmountCard({ amount, account, minPaymentCents }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const presets = listPresets(account, minPaymentCents);
  const chipStyle = presets.length > 1 && styles.narrowChip;
  const isOtherAmount = !presets.some(({ cents }) => cents === amount.cents);
  // More typing can fix every error except an amount that is already too large.
  const isErrorShown = amount.error && (!isFocused || amount.cents > account.balanceCents);

  function handleBlur() {
    setIsFocused(false);
    if (amount.cents !== null) amount.setCents(amount.cents);
  }

  function selectPreset({ cents }) {
    Keyboard.dismiss();
    amount.setCents(cents);
  }

  function selectOtherAmount() {
    if (!isOtherAmount) amount.setText('');
    inputRef.current.focus();
  }

  return (
    <Card style={[styles.card, isFocused && styles.focusedCard]}>
      <AppText aria-hidden variant="caption">
        Amount
      </AppText>
      <TextInput
        ref={inputRef}
        aria-label="Amount"
        accessibilityHint={amount.error ?? undefined}
        value={amount.text}
        onChangeText={amount.setText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholder={isFocused ? '' : formatCents(0, account.currency)}
        placeholderTextColor={COLORS.inputBorder}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={MAX_AMOUNT_LENGTH}
        allowFontScaling={false}
        style={styles.input}
      />
      <View style={styles.message}>
        {isErrorShown ? (
          <FieldError message={amount.error} />
        ) : (
          <AppText isCentered>{describeAmount(amount, account, minPaymentCents)}</AppText>
        )}
      </View>
      <View role="radiogroup" style={styles.chips}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.cents === amount.cents}
            onPress={() => selectPreset(preset)}
            style={chipStyle}
          />
        ))}
        <Chip
          label={presets.length > 1 ? 'Other' : 'Other amount'}
          isSelected={isOtherAmount}
          onPress={selectOtherAmount}
          style={chipStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.gutter,
  },
  focusedCard: { borderColor: COLORS.primary, boxShadow: SHADOWS.focus },
  // A lineHeight shifts the text of a single-line input on iOS.
  input: {
    alignSelf: 'stretch',
    height: 58,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: COLORS.text,
    fontFamily: TYPOGRAPHY.amount.fontFamily,
    fontSize: 44,
    letterSpacing: TYPOGRAPHY.amount.letterSpacing,
    textAlign: 'center',
  },
  message: { minHeight: 22, justifyContent: 'center' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
  narrowChip: { paddingHorizontal: 10 },
});
