import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { extractDigits } from '../../utils/text';
import AppText from './AppText';
import InputFrame from './InputFrame';

export const CODE_LENGTH = 6;

/** Six boxes under one transparent input, so that paste and autofill enter the whole code. */
export default function CodeInput({ code, onChange, hasError }) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputFrame
            key={index}
            isFocused={isFocused && index === activeIndex}
            hasError={hasError}
            style={styles.box}
          >
            <AppText variant="title">{code[index]}</AppText>
          </InputFrame>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        // maxLength would cut a code that is pasted with spaces.
        onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1, minHeight: 62, justifyContent: 'center' },
  // iOS delivers no touches to a view with an opacity under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
