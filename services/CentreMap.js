import Mapbox, { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import CentreMarker from '../components/centres/CentreMarker';
import OriginMarker from '../components/centres/OriginMarker';
import { SPACING } from '../styles/tokens';

const ACCESS_TOKEN = Constants.expoConfig.extra.mapboxToken;
const MARKER_CLEARANCE = 36;

if (ACCESS_TOKEN) {
  Mapbox.setAccessToken(ACCESS_TOKEN);
  // On Android this constructs a map view, which throws unless the token is already set.
  Mapbox.setTelemetryEnabled(false);
}

function createCameraStop({ north, south, east, west }, insets) {
  return {
    bounds: { ne: [east, north], sw: [west, south] },
    padding: {
      paddingTop: insets.top + MARKER_CLEARANCE,
      paddingBottom: insets.bottom + MARKER_CLEARANCE,
      paddingLeft: MARKER_CLEARANCE,
      paddingRight: MARKER_CLEARANCE,
    },
  };
}

/**
 * @param {object} props
 * @param {{ north: number, south: number, east: number, west: number }} props.bounds
 * @param {{ top: number, bottom: number }} props.insets The edges that other views cover.
 * @param {number} props.recentreCount A change returns the camera to `bounds`.
 * @param {(centreId: string) => void} props.onSelectCentre
 * @param {() => void} props.onLoadError Called when the style or the first tiles fail to load.
 */
function CentreMap({
  origin,
  centres,
  selectedCentreId,
  bounds,
  insets,
  recentreCount,
  onSelectCentre,
  onLoadError,
}) {
  const cameraRef = useRef(null);
  const hasLoadedRef = useRef(false);
  const cameraStop = createCameraStop(bounds, insets);
  const ornamentBottom = insets.bottom + SPACING.sm;

  const moveCamera = useEffectEvent(() => {
    cameraRef.current?.setCamera({
      ...cameraStop,
      animationMode: 'easeTo',
      animationDuration: 400,
    });
  });
  useEffect(() => {
    moveCamera();
  }, [bounds.north, bounds.south, bounds.east, bounds.west, recentreCount]);

  function handleLoad() {
    hasLoadedRef.current = true;
  }

  // Mapbox also reports each tile that fails later, while the rest of the map stays usable.
  function handleError() {
    if (!hasLoadedRef.current) onLoadError();
  }

  return (
    <MapView
      style={styles.map}
      styleURL={Mapbox.StyleURL.Street}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: SPACING.gutter }}
      attributionPosition={{ bottom: ornamentBottom, right: SPACING.md }}
      onDidFinishLoadingMap={handleLoad}
      onMapLoadingError={handleError}
    >
      <Camera ref={cameraRef} defaultSettings={cameraStop} />
      <MarkerView coordinate={[origin.lng, origin.lat]} allowOverlap pointerEvents="none">
        <OriginMarker origin={origin} />
      </MarkerView>
      {centres.map((centre) => (
        <MarkerView
          key={centre.id}
          coordinate={[centre.lng, centre.lat]}
          allowOverlap
          isSelected={centre.id === selectedCentreId}
        >
          <CentreMarker
            centre={centre}
            isSelected={centre.id === selectedCentreId}
            onPress={() => onSelectCentre(centre.id)}
          />
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Null in a build without a Mapbox token, which lists the centres without a map. */
export default ACCESS_TOKEN ? CentreMap : null;

const styles = StyleSheet.create({
  map: { flex: 1 },
});
