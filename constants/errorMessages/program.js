export const PROGRAM_ERROR_MESSAGES = {};
