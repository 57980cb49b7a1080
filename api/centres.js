import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').Centre[]>} */
export async function listCentres() {
  return (await httpClient.get('/centres')).items;
}

/** @returns {Promise<import('./schema').CentreList['origin']>} */
export async function locatePostcode(postcode) {
  return (await httpClient.get('/centres', { params: { postcode } })).origin;
}

/** @returns {Promise<import('./schema').Centre>} */
export function getCentre(centreId) {
  return httpClient.get(`/centres/${centreId}`);
}

/** @returns {Promise<import('./schema').Slot[]>} */
export async function listSlots(centreId) {
  return (await httpClient.get(`/centres/${centreId}/slots`)).items;
}
