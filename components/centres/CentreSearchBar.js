import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../styles/tokens';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import PostcodeField from './PostcodeField';

/** The height over the map. */
export const SEARCH_BAR_HEIGHT = SIZES.input + 2 * SPACING.md;

/** The postcode field and, over the map, the button that returns to the phone's position. */
export default function CentreSearchBar({ postcodeSearch, isOverMap, onLocate }) {
  return (
    <View style={[styles.bar, isOverMap && styles.overMap]}>
      <View style={styles.field}>
        <PostcodeField postcodeSearch={postcodeSearch} isOverMap={isOverMap} />
      </View>
      {isOverMap && (
        <Touchable aria-label="Use my location" onPress={onLocate} style={styles.locateButton}>
          <Icon name="locate" size={22} color={COLORS.primary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  // With a fixed height, a message overflows onto the map instead of moving the list.
  overMap: { height: SEARCH_BAR_HEIGHT, paddingTop: SPACING.md, zIndex: 1 },
  field: { flex: 1 },
  locateButton: {
    width: SIZES.input,
    height: SIZES.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
});
