export const ENROLMENT_ERROR_MESSAGES = {};
