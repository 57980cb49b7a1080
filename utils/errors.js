import { ERROR_MESSAGES } from '../constants/errorMessages';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** The user's words for an error. A table entry is a string or a function of the problem document. */
export function getErrorMessage(error) {
  const message = ERROR_MESSAGES[error.code] ?? DEFAULT_MESSAGE;
  return typeof message === 'function' ? message(error.problem) : message;
}
