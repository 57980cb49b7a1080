import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../styles/tokens';
import Chip from '../common/Chip';

const OPTIONS = [
  { label: 'All', purpose: undefined },
  { label: 'Balance', purpose: 'balance' },
  { label: 'Unlock', purpose: 'unlock' },
  { label: 'Enrolment', purpose: 'enrolment' },
];

export default function PurposeFilter({ selectedPurpose, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Filter payments" style={styles.options}>
      {OPTIONS.map(({ label, purpose }) => (
        <Chip
          key={label}
          label={label}
          isSelected={purpose === selectedPurpose}
          onPress={() => onSelect(purpose)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.xs },
});
