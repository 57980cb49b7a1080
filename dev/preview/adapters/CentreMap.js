import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import CentreMarker from '../../../components/centres/CentreMarker';
import OriginMarker from '../../../components/centres/OriginMarker';
import mapTile from './mapTile.svg';

const MARKER_CLEARANCE = 24;

/** Returns a function from `{ lat, lng }` to a position in the view, which fits `bounds`. */
function createProjection({ north, south, east, west }, insets, { width, height }) {
  const middle = { lat: (north + south) / 2, lng: (east + west) / 2 };
  const longitudeScale = Math.cos((middle.lat * Math.PI) / 180);
  const visibleHeight = height - insets.top - insets.bottom;
  const pointsPerDegree = Math.min(
    (width - 2 * MARKER_CLEARANCE) / ((east - west) * longitudeScale),
    (visibleHeight - 2 * MARKER_CLEARANCE) / (north - south),
  );
  return ({ lat, lng }) => ({
    left: width / 2 + (lng - middle.lng) * longitudeScale * pointsPerDegree,
    top: insets.top + visibleHeight / 2 - (lat - middle.lat) * pointsPerDegree,
  });
}

/** The markers in their true relative positions, over one tile that is only decoration. */
export default function CentreMap({
  origin,
  centres,
  selectedCentreId,
  bounds,
  insets,
  onSelectCentre,
  onLoadError,
}) {
  const [size, setSize] = useState(null);
  const projectPoint = size && createProjection(bounds, insets, size);

  return (
    <View style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Image aria-hidden source={mapTile} onError={onLoadError} style={styles.tile} />
      {projectPoint && (
        <>
          <View style={[styles.marker, projectPoint(origin)]}>
            <OriginMarker origin={origin} />
          </View>
          {centres.map((centre) => (
            <View key={centre.id} style={[styles.marker, projectPoint(centre)]}>
              <CentreMarker
                centre={centre}
                isSelected={centre.id === selectedCentreId}
                onPress={() => onSelectCentre(centre.id)}
              />
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'clip' },
  tile: { width: '100%', height: '100%' },
  marker: { position: 'absolute', transform: 'translate(-50%, -50%)' },
});
