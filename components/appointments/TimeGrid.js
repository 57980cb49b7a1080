import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../styles/tokens';
import { DATE_FORMATS, formatCentreTime } from '../../utils/dates';
import { groupSlotsByPeriod, hasCapacity } from '../../utils/slots';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const CELL_PADDING = 5;

function getUnavailableReason(slot, currentSlotId) {
  if (slot.id === currentSlotId) return 'Your time';
  return hasCapacity(slot) ? null : 'Full';
}

function TimeOption({ slot, isSelected, unavailableReason, onPress }) {
  const time = formatCentreTime(slot.startsAt, DATE_FORMATS.time);
  const unselectedColor = unavailableReason ? COLORS.textMuted : COLORS.text;

  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-label={unavailableReason ? `${time}, ${unavailableReason}` : time}
        aria-checked={isSelected}
        disabled={Boolean(unavailableReason)}
        onPress={onPress}
        style={[
          styles.time,
          unavailableReason && styles.unavailable,
          isSelected && styles.selected,
        ]}
      >
        <AppText variant="strong" color={isSelected ? COLORS.onDark : unselectedColor} isCentered>
          {time}
        </AppText>
        {unavailableReason && (
          <AppText variant="tag" color={COLORS.textMuted} isCentered>
            {unavailableReason}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

/** One day's slots. `currentSlotId` is the slot of the appointment that is being rescheduled. */
export default function TimeGrid({ slots, selectedSlotId, currentSlotId, onSelect }) {
  return groupSlotsByPeriod(slots).map((period) => (
    <View key={period.label} style={styles.period}>
      <AppText variant="strong">{period.label}</AppText>
      <View role="radiogroup" aria-label={period.label} style={styles.grid}>
        {period.slots.map((slot) => (
          <TimeOption
            key={slot.id}
            slot={slot}
            isSelected={slot.id === selectedSlotId}
            unavailableReason={getUnavailableReason(slot, currentSlotId)}
            onPress={() => onSelect(slot)}
          />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  period: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  time: {
    flexGrow: 1,
    minHeight: SIZES.input,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.button,
    backgroundColor: COLORS.surface,
  },
  unavailable: { backgroundColor: COLORS.divider },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
});
