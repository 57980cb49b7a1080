import { TextInput } from 'react-native';

/** Selects the YYYY-MM-DD date that a test types into the "Date" field. */
export default function DatePicker({ isOpen, onSelect }) {
  return isOpen ? <TextInput aria-label="Date" onChangeText={onSelect} /> : null;
}
