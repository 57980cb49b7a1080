import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens';
import Chip from '../common/Chip';

const OPTIONS = [
  { label: 'All', purpose: undefined },
  { label: 'Balance', purpose: 'balance' },
  { label: 'Unlock', purpose: 'unlock' },
  { label: 'Enrolment', purpose: 'enrolment' },
];

export default function PurposeFilter({ selectedPurpose, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter payments"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.options}
    >
      {OPTIONS.map(({ label, purpose }) => (
        <Chip
          key={label}
          label={label}
          isSelected={purpose === selectedPurpose}
          onPress={() => onSelect(purpose)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.gutter },
  options: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
