import { formatCount } from '../../utils/text';

export const COMMON_ERROR_MESSAGES = {
  NETWORK_ERROR: "We couldn't reach Pacewell. Check your connection and try again.",
  NOT_FOUND: "We couldn't find that. It may have been removed.",
  PROGRAM_NOT_CONFIGURED: "Your program hasn't opened in the app yet. Please try again later.",
  RATE_LIMITED: ({ retryAfterSeconds }) =>
    `Too many tries. Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`,
  STATE_NOT_ALLOWED: "This isn't available for your account right now.",
  UNAUTHORIZED: 'Your session has ended. Please sign in again.',
  VALIDATION_FAILED: "We couldn't accept those details. Check them and try again.",

  CODE_EXPIRED: 'That code no longer works. Send a new one.',
  CODE_INCORRECT: ({ remainingAttemptCount }) =>
    remainingAttemptCount > 0
      ? `That code isn't right. ${formatCount(remainingAttemptCount, 'attempt')} left.`
      : "That code isn't right. Send a new one to try again.",
  EMAIL_NOT_SENT: "We couldn't send the email. Check the address and try again in a moment.",
};
