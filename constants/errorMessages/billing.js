export const BILLING_ERROR_MESSAGES = {};
