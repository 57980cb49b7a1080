import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, VARIANTS } from '../../styles/tokens';
import { formatCentreTime } from '../../utils/dates';
import AppText from './AppText';

/** The month and day of an appointment, in its centre's time zone. */
export default function DateTile({ startsAt }) {
  return (
    <View style={styles.tile}>
      <AppText variant="label" color={COLORS.primary} maxFontSizeMultiplier={1.3}>
        {formatCentreTime(startsAt, 'MMM')}
      </AppText>
      <AppText variant="title" color={COLORS.primary} style={styles.day}>
        {formatCentreTime(startsAt, 'D')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 54,
    alignItems: 'center',
    padding: 7,
    borderRadius: RADII.button,
    backgroundColor: VARIANTS.info.tint,
  },
  day: { fontSize: 22, lineHeight: 28 },
});
