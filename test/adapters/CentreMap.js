import { View } from 'react-native';
import CentreMarker from '../../components/centres/CentreMarker';

/** A test fails the tiles with `fireEvent(map, 'loadError')`. */
export default function CentreMap({ centres, selectedCentreId, onSelectCentre, onLoadError }) {
  return (
    <View testID="centre-map" onLoadError={onLoadError}>
      {centres.map((centre) => (
        <CentreMarker
          key={centre.id}
          centre={centre}
          isSelected={centre.id === selectedCentreId}
          onPress={() => onSelectCentre(centre.id)}
        />
      ))}
    </View>
  );
}
