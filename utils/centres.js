import { INSTALLED_STATES } from '../constants/clientStates';
import { getDistanceKm } from './geography';
import { extractDigits } from './text';

export const NEARBY_RADIUS_KM = 100;

/** Nearest to `origin` first, each with its `distanceKm`. Without an origin, by name. */
export function sortCentres(centres, origin) {
  if (!origin) return [...centres].sort((first, second) => first.name.localeCompare(second.name));
  return centres
    .map((centre) => ({ ...centre, distanceKm: getDistanceKm(origin, centre) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

export function isNearby({ distanceKm }) {
  return distanceKm <= NEARBY_RADIUS_KM;
}

/** True for the digit count of a ZIP or ZIP+4 code. */
export function isCompletePostcode(text) {
  return [5, 9].includes(extractDigits(text).length);
}

/** Either the `label` of the booking button, or the `refusal` that explains why there is none. */
export function getBookingOption(centre, clientState) {
  if (!centre.active) return { refusal: "This centre isn't taking new bookings." };
  if (clientState === 'closed') {
    return { refusal: "Your account is closed, so you can't book a visit." };
  }
  if (INSTALLED_STATES.includes(clientState)) return { label: 'Book a service visit' };
  if (centre.services.includes('installation')) return { label: 'Book here' };
  return { refusal: "This centre doesn't install devices. Choose another for your first visit." };
}
