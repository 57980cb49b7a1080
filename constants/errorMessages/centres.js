export const CENTRES_ERROR_MESSAGES = {
  POSTCODE_UNKNOWN: "We couldn't find that postcode.",
};
