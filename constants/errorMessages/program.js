export const PROGRAM_ERROR_MESSAGES = {
  VEHICLE_EXISTS: 'A vehicle with this VIN is already on your account.',
  VEHICLE_LIMIT_REACHED: "Your account can't hold any more vehicles. Call us if you have another.",
};
