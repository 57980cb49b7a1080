export const CENTRES_ERROR_MESSAGES = {};
