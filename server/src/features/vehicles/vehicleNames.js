/** `2021 Honda Civic` */
export function formatVehicleName({ year, make, model }) {
  return `${year} ${make} ${model}`;
}
