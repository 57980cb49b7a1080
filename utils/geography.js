const EARTH_RADIUS_KM = 6371;
// About 500 m, so that a single point does not zoom the map in to street level.
const BOUNDS_MARGIN_DEGREES = 0.005;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance between two `{ lat, lng }` points, by the haversine formula. */
export function getDistanceKm(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** `2.4 km`, `11 km` or `1,250 km` */
export function formatDistance(distanceKm) {
  const amount =
    distanceKm < 9.95 ? distanceKm.toFixed(1) : Math.round(distanceKm).toLocaleString('en-US');
  return `${amount} km`;
}

export function getBounds(points) {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  return {
    north: Math.max(...latitudes) + BOUNDS_MARGIN_DEGREES,
    south: Math.min(...latitudes) - BOUNDS_MARGIN_DEGREES,
    east: Math.max(...longitudes) + BOUNDS_MARGIN_DEGREES,
    west: Math.min(...longitudes) - BOUNDS_MARGIN_DEGREES,
  };
}
