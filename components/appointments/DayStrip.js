import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import { formatDate } from '../../utils/dates';
import { hasCapacity } from '../../utils/slots';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const TEXT_COLORS = {
  open: { weekday: COLORS.textSecondary, day: COLORS.text },
  full: { weekday: COLORS.textMuted, day: COLORS.textMuted },
  selected: { weekday: COLORS.onDarkSecondary, day: COLORS.onDark },
};

function DayOption({ day, isSelected, onPress }) {
  const isFull = !day.slots.some(hasCapacity);
  const availability = isFull ? 'full' : 'open';
  const appearance = isSelected ? 'selected' : availability;
  const dateLabel = formatDate(day.date, 'dddd, MMMM D');

  return (
    <Touchable
      role="radio"
      aria-label={isFull ? `${dateLabel}, full` : dateLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, styles[appearance]]}
    >
      <AppText variant="tag" color={TEXT_COLORS[appearance].weekday}>
        {isFull ? 'Full' : formatDate(day.date, 'ddd')}
      </AppText>
      <AppText variant="title" color={TEXT_COLORS[appearance].day} style={styles.dayNumber}>
        {formatDate(day.date, 'D')}
      </AppText>
    </Touchable>
  );
}

export default function DayStrip({ days, selectedDate, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => (
        <DayOption
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  days: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  day: {
    minWidth: 60,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  open: { borderColor: COLORS.border, backgroundColor: COLORS.surface },
  full: { borderColor: COLORS.border, backgroundColor: COLORS.divider },
  selected: { borderColor: COLORS.navy, backgroundColor: COLORS.navy },
  dayNumber: { fontSize: 22, lineHeight: 28 },
});
