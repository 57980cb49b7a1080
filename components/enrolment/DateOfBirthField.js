import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { COLORS, SPACING } from '../../styles/tokens';
import { formatDate } from '../../utils/dates';
import { getDobForAge } from '../../utils/personalDetailsForm';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import InputFrame from '../common/InputFrame';
import Touchable from '../common/Touchable';

const LABEL = 'Date of birth';
const INITIAL_AGE_YEARS = 30;

/** The `dob` field of a form. Focusing it opens the date picker. */
export default function DateOfBirthField({ form }) {
  const { DatePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value: dob, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'dob' });
  useImperativeHandle(ref, () => ({ focus: () => setIsPickerOpen(true) }), []);

  function closePicker() {
    setIsPickerOpen(false);
    onBlur();
  }

  function handleSelect(date) {
    onChange(date);
    closePicker();
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="strong" style={styles.label}>
        {LABEL}
      </AppText>
      <Touchable
        aria-label={dob ? `${LABEL}, ${formatDate(dob)}` : LABEL}
        accessibilityHint={error?.message}
        onPress={() => setIsPickerOpen(true)}
      >
        <InputFrame isFocused={isPickerOpen} hasError={Boolean(error)} style={styles.frame}>
          <AppText color={dob ? COLORS.text : COLORS.textMuted} style={styles.value}>
            {dob ? formatDate(dob) : 'Choose a date'}
          </AppText>
          <Icon name="calendar-outline" color={COLORS.textMuted} />
        </InputFrame>
      </Touchable>
      <FieldError message={error?.message} />
      <DatePicker
        isOpen={isPickerOpen}
        title={LABEL}
        initialDate={dob || getDobForAge(INITIAL_AGE_YEARS)}
        maximumDate={getDobForAge(0)}
        onSelect={handleSelect}
        onCancel={closePicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontSize: 14 },
  frame: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  value: { flex: 1, fontSize: 16 },
});
