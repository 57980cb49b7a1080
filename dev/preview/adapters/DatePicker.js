import DatePickerSheet from '../../../components/enrolment/DatePickerSheet';
import { COLORS, FONTS, RADII } from '../../../styles/tokens';

const INPUT_STYLE = {
  padding: 14,
  border: `1px solid ${COLORS.inputBorder}`,
  borderRadius: RADII.input,
  color: COLORS.text,
  font: `16px ${FONTS.medium}`,
};

export default function DatePicker({ maximumDate, ...sheetProps }) {
  return (
    <DatePickerSheet {...sheetProps}>
      {(date, setDate) => (
        <input
          type="date"
          aria-label="Date"
          defaultValue={sheetProps.initialDate}
          max={maximumDate}
          onChange={(event) => setDate(event.target.value)}
          style={INPUT_STYLE}
        />
      )}
    </DatePickerSheet>
  );
}
