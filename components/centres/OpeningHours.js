import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, VARIANTS } from '../../styles/tokens';
import { getUtcOffset, listWeeklyHours } from '../../utils/openingHours';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';

const TODAY_TEXT_PROPS = { variant: 'strong', color: COLORS.primary };

export default function OpeningHours({ centre, now }) {
  return (
    <>
      <SectionHeader title="Opening hours" detail={`Times in ${getUtcOffset(centre, now).label}`} />
      <Card style={styles.card}>
        {listWeeklyHours(centre, now).map(({ dayName, hoursText, isToday }) => {
          const textProps = isToday ? TODAY_TEXT_PROPS : {};
          return (
            <View key={dayName} accessible style={[styles.row, isToday && styles.today]}>
              <AppText {...textProps}>{joinDetails(dayName, isToday && 'Today')}</AppText>
              <AppText {...textProps}>{hoursText}</AppText>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 6, paddingVertical: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADII.input,
  },
  today: { backgroundColor: VARIANTS.info.tint },
});
