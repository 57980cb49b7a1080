import { StyleSheet, View } from 'react-native';
import { formatVehicleName, joinDetails } from '../../utils/text';
import RadioCard from '../common/RadioCard';

export default function DevicePicker({ devices, selectedId, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Vehicle" style={styles.options}>
      {devices.map(({ id, vehicle, serial }) => (
        <RadioCard
          key={id}
          icon="car-sport-outline"
          title={formatVehicleName(vehicle)}
          subtitle={joinDetails(vehicle.plate, serial)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
});
