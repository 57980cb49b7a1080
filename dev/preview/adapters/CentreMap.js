import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import CentreMarker from '../../../components/centres/CentreMarker';
import OriginMarker from '../../../components/centres/OriginMarker';

const MARKER_CLEARANCE = 24;
const TERRAIN_COLORS = { land: '#E8EDF5', water: '#CFE0F8', park: '#D9EDDF', road: '#FFFFFF' };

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

function Terrain() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 360"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={390} height={360} fill={TERRAIN_COLORS.land} />
      <Path d="M250 0C235 70 320 100 310 180S300 290 360 360H390V0Z" fill={TERRAIN_COLORS.water} />
      <Rect x={24} y={240} width={90} height={60} rx={14} fill={TERRAIN_COLORS.park} />
      <Rect x={142} y={84} width={52} height={32} rx={10} fill={TERRAIN_COLORS.park} />
      <G fill="none" stroke={TERRAIN_COLORS.road}>
        <Path
          strokeWidth={4}
          d="M60 0L86 360M130 0L156 360M200 0L226 360M0 84L258 62M0 140L292 115M0 272L300 247M0 330L322 303"
        />
        <Path strokeWidth={9} d="M0 200C120 192 230 152 390 170" />
      </G>
    </Svg>
  );
}

/** The markers in their true relative positions, over drawn terrain that is only decoration. */
export default function CentreMap({
  origin,
  centres,
  selectedCentreId,
  bounds,
  insets,
  onSelectCentre,
}) {
  const [size, setSize] = useState(null);
  const projectPoint = size && createProjection(bounds, insets, size);

  return (
    <View style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Terrain />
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
  marker: { position: 'absolute', transform: 'translate(-50%, -50%)' },
});
