import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../styles/tokens';
import { describeMonthlyDueDay, formatOrdinalDay } from '../../utils/autopay';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Touchable from '../common/Touchable';

function DayCell({ day, isSelected, isDueDay, isDisabled, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatOrdinalDay(day)}${isDueDay ? ', your due day' : ''}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.day, isDueDay && styles.dueDay, isSelected && styles.selectedDay]}>
        <AppText
          variant="strong"
          color={isSelected ? COLORS.onDark : COLORS.text}
          maxFontSizeMultiplier={1.6}
        >
          {day}
        </AppText>
      </View>
    </Touchable>
  );
}

export default function ChargeDayPicker({ options, selectedDay, dueDay, isDisabled, onSelect }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="strong">
          Charge day
        </AppText>
        <AppText variant="caption">{describeMonthlyDueDay(dueDay)}</AppText>
      </View>
      <View role="radiogroup" aria-label="Charge day" style={styles.grid}>
        {options.map(({ chargeDay }) => (
          <DayCell
            key={chargeDay}
            day={chargeDay}
            isSelected={chargeDay === selectedDay}
            isDueDay={chargeDay === dueDay}
            isDisabled={isDisabled}
            onPress={() => onSelect(chargeDay)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Seven columns, or fewer where seven touch targets do not fit.
  cell: { width: '14.28%', minWidth: SIZES.touchTarget, alignItems: 'center', paddingVertical: 2 },
  day: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    overflow: 'hidden',
  },
  dueDay: { borderWidth: 2, borderColor: COLORS.accent },
  selectedDay: { backgroundColor: COLORS.primary },
});
