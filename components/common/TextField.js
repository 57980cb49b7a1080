import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInputContext } from '../../context/TextInputContext';
import { COLORS, FONTS, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import FieldError from './FieldError';
import InputFrame from './InputFrame';

/** A labelled input with its `error` or `hint` below it. Other props go to the TextInput. */
export default function TextField({
  label,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { Input } = use(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {label && (
        <AppText aria-hidden variant="strong" style={styles.label}>
          {label}
        </AppText>
      )}
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={COLORS.textMuted}
          maxFontSizeMultiplier={2}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </InputFrame>
      <FieldError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontSize: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    color: COLORS.text,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
  leading: { paddingLeft: 14 },
  trailing: { paddingRight: SPACING.md },
});
