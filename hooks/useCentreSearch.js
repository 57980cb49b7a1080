import { useState } from 'react';
import { isNearby, sortCentres } from '../utils/centres';
import { useCentres } from './useCentres';
import { useDevicePosition, usePostcodeSearch, useSearchOrigin } from './useSearchOrigin';

/**
 * Sorts the centres from the searched postcode or the phone's position, or by name without either.
 * `centres` is the part of `sortedCentres` to list: the nearby ones until `showAllCentres` is called.
 *
 * @param {string} [service] Keeps only the centres that offer it.
 */
export function useCentreSearch(service) {
  const centresQuery = useCentres();
  const positionQuery = useDevicePosition();
  const postcodeSearch = usePostcodeSearch();
  const origin = useSearchOrigin();
  const [expandedOriginKey, setExpandedOriginKey] = useState(null);

  const originKey = origin?.postcode ?? 'device';
  const isShowingAll = !origin || expandedOriginKey === originKey;
  const sortedCentres = sortCentres(
    (centresQuery.data ?? []).filter((centre) => !service || centre.services.includes(service)),
    origin,
  );

  return {
    centresQuery,
    positionQuery,
    postcodeSearch,
    origin,
    originKey,
    sortedCentres,
    centres: isShowingAll ? sortedCentres : sortedCentres.filter(isNearby),
    isShowingAll,
    showAllCentres: () => setExpandedOriginKey(originKey),
  };
}
