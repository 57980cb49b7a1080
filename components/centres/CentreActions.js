import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { openDirections } from '../../services/externalLinks';
import { getBookingOption } from '../../utils/centres';
import Button from '../common/Button';

export default function CentreActions({ centre }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const booking = getBookingOption(centre, useHome().data?.client.state);

  return (
    <View style={styles.row}>
      <Button
        label="Get directions"
        variant="secondary"
        isCompact
        onPress={() => openDirections(centre)}
        style={styles.button}
      />
      {booking.label && !isOffline && (
        <Button
          label={booking.label}
          isCompact
          onPress={() => navigation.navigate(ROUTES.SLOT_PICKER, { centreId: centre.id })}
          style={styles.button}
        />
      )}
    </View>
  );
}

// The buttons take their labels' widths: ButtonRow's equal halves would stack the longest label.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
