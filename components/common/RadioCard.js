import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../styles/tokens';
import Icon from './Icon';
import ListRow from './ListRow';

/** One option of a single choice. It takes the props of ListRow. */
export default function RadioCard({ isSelected, ...rowProps }) {
  const mark = isSelected ? (
    <Icon name="checkmark-circle" size={24} color={COLORS.primary} />
  ) : (
    <Icon name="ellipse-outline" size={24} color={COLORS.inputBorder} />
  );

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={mark}
      style={[styles.card, isSelected && styles.selected]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  selected: {
    borderColor: COLORS.primary,
    backgroundColor: COLORS.surfaceSelected,
    boxShadow: `0 0 0 1px ${COLORS.primary}`,
  },
});
