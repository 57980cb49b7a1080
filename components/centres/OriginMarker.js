import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../styles/tokens';

/** The point that distances are measured from. */
export default function OriginMarker({ origin }) {
  return (
    <View
      accessible
      role="img"
      aria-label={origin.postcode ? `Postcode ${origin.postcode}` : 'Your location'}
      style={styles.marker}
    >
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { padding: 14, pointerEvents: 'none' },
  halo: { borderRadius: RADII.pill, backgroundColor: COLORS.primary, opacity: 0.16 },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: COLORS.surface,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});
