import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { SPACING } from '../../styles/tokens';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

const MIN_TILE_WIDTH = 120;
// On a narrower screen, two tiles fit side by side only without their icons.
const MIN_WIDTH_FOR_ICON = 360;

function SettingTile({ routeName, icon, ...rowProps }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const iconProps = width >= MIN_WIDTH_FOR_ICON && { icon, trailing: false };

  return (
    <RowGroup style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <ListRow onPress={() => navigation.navigate(routeName)} {...iconProps} {...rowProps} />
    </RowGroup>
  );
}

export default function PaymentSettingTiles({ autopayRunDate }) {
  const methods = usePaymentMethods().data;

  return (
    <View style={styles.tiles}>
      <SettingTile
        icon="repeat-outline"
        title="Autopay"
        subtitle={autopayRunDate ? joinDetails('On', formatShortDate(autopayRunDate)) : 'Off'}
        routeName={ROUTES.AUTOPAY}
      />
      <SettingTile
        icon="card-outline"
        title="Cards"
        subtitle={methods && `${methods.length || 'None'} saved`}
        routeName={ROUTES.PAYMENT_METHODS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
