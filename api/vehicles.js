import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').VehicleWithDevice[]>} */
export async function listVehicles() {
  return (await httpClient.get('/vehicles')).items;
}

/**
 * @param {import('./schema').VehicleInput} vehicle
 * @returns {Promise<import('./schema').VehicleWithDevice>}
 */
export function addVehicle(vehicle) {
  return httpClient.post('/vehicles', vehicle);
}

/** @returns {Promise<import('./schema').Device[]>} */
export async function listDevices() {
  return (await httpClient.get('/devices')).items;
}
