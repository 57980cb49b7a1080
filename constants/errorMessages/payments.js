export const PAYMENTS_ERROR_MESSAGES = {};
