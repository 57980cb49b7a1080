import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CentreList from '../../components/centres/CentreList';
import CentreSearchBar, { SEARCH_BAR_HEIGHT } from '../../components/centres/CentreSearchBar';
import SlidingPanel from '../../components/centres/SlidingPanel';
import FocusedStatusBar from '../../components/common/FocusedStatusBar';
import Notice from '../../components/common/Notice';
import OfflineBanner from '../../components/common/OfflineBanner';
import TabHeader from '../../components/common/TabHeader';
import { useAdapters } from '../../context/AdaptersContext';
import { useCentreSearch } from '../../hooks/useCentreSearch';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import { getBounds } from '../../utils/geography';

const MAP_HEIGHT_FRACTION = 0.28;
const FRAMED_CENTRE_COUNT = 3;
// Mapbox advises against more than about 100 marker views.
const MAX_MARKER_COUNT = 60;

export default function CentresScreen() {
  const { CentreMap } = useAdapters();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const search = useCentreSearch();
  const [selection, setSelection] = useState(null);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [recentreCount, setRecentreCount] = useState(0);

  const { origin, originKey, centres } = search;
  const canShowMap = Boolean(CentreMap && origin) && !isOffline;
  const isMapShown = canShowMap && !hasMapFailed;
  const visibleMapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const mapInsets = { top: insets.top + SEARCH_BAR_HEIGHT, bottom: RADII.sheet };
  const nearestCentreId = origin ? centres[0]?.id : undefined;
  const selectedCentreId =
    selection?.originKey === originKey ? selection.centreId : nearestCentreId;

  function handleLocate() {
    search.postcodeSearch.clearText();
    search.positionQuery.refetch();
    setRecentreCount(recentreCount + 1);
  }

  const list = <CentreList key={originKey} search={search} selectedCentreId={selectedCentreId} />;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="dark" />
      <OfflineBanner />
      {isMapShown ? (
        <View style={[styles.map, { height: mapInsets.top + visibleMapHeight + mapInsets.bottom }]}>
          <CentreMap
            origin={origin}
            centres={centres.slice(0, MAX_MARKER_COUNT)}
            selectedCentreId={selectedCentreId}
            bounds={getBounds([origin, ...centres.slice(0, FRAMED_CENTRE_COUNT)])}
            insets={mapInsets}
            recentreCount={recentreCount}
            onSelectCentre={(centreId) => setSelection({ originKey, centreId })}
            onLoadError={() => setHasMapFailed(true)}
          />
        </View>
      ) : (
        <TabHeader title="Service centres" />
      )}
      <CentreSearchBar
        postcodeSearch={search.postcodeSearch}
        isOverMap={isMapShown}
        onLocate={handleLocate}
      />
      {canShowMap && hasMapFailed && (
        <View style={styles.notice}>
          <Notice
            icon="map-outline"
            message="The map didn't load, but the list still works."
            actionLabel="Reload the map"
            onAction={() => setHasMapFailed(false)}
          />
        </View>
      )}
      {isMapShown ? <SlidingPanel travel={visibleMapHeight}>{list}</SlidingPanel> : list}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.page },
  map: { position: 'absolute', top: 0, right: 0, left: 0 },
  notice: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
