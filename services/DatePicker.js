import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import DatePickerSheet from '../components/enrolment/DatePickerSheet';
import { DATE_FORMATS, formatDate } from '../utils/dates';

// The native pickers work in local time. Noon stays on its day even if Hermes and the platform
// disagree about a past UTC offset.
function convertToLocalNoon(date) {
  return dayjs(date).hour(12).toDate();
}

function createPickerOptions({ date, maximumDate, onSelect }) {
  return {
    mode: 'date',
    // A calendar takes many taps to reach a year that is decades away.
    display: 'spinner',
    value: convertToLocalNoon(date),
    // On Android, a maximumDate without a minimumDate excludes the years before 1970.
    minimumDate: convertToLocalNoon('1900-01-01'),
    maximumDate: convertToLocalNoon(maximumDate),
    onValueChange: (event, value) => onSelect(formatDate(value, DATE_FORMATS.isoDate)),
  };
}

function AndroidDatePicker({ isOpen, initialDate, maximumDate, onSelect, onCancel }) {
  const openDialog = useEffectEvent(() => {
    Keyboard.dismiss();
    const options = createPickerOptions({ date: initialDate, maximumDate, onSelect });
    DateTimePickerAndroid.open({ ...options, onDismiss: onCancel, onError: onCancel });
  });
  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

function IosDatePicker({ maximumDate, ...sheetProps }) {
  return (
    <DatePickerSheet {...sheetProps}>
      {(date, setDate) => (
        <DateTimePicker
          {...createPickerOptions({ date, maximumDate, onSelect: setDate })}
          themeVariant="light"
          style={styles.spinner}
        />
      )}
    </DatePickerSheet>
  );
}

/**
 * Dates are YYYY-MM-DD. The caller clears `isOpen` in `onSelect` and in `onCancel`.
 *
 * @param {{ isOpen: boolean, title: string, initialDate: string, maximumDate: string,
 *   onSelect: (date: string) => void, onCancel: () => void }} props
 */
export default function DatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
