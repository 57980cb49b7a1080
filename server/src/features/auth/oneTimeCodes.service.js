import { UnavailableError, UnprocessableError } from '../../http/errors.js';
import { consumeRateLimit, refundRateLimit } from '../../http/rateLimits.js';
import { addDuration } from '../../utils/dates.js';
import { computeHmac, generateDigits } from '../../utils/tokens.js';
import { renderEmail } from '../emails/emails.layout.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import {
  deleteMatchingCode,
  incrementAttemptCount,
  upsertOneTimeCode,
} from './oneTimeCodes.repository.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const CODE_REQUEST_LIMIT = { name: 'code_request', maxCount: 5, windowSeconds: 15 * 60 };
const FAILED_ATTEMPT_LIMIT = { name: 'code_failure', maxCount: 10, windowSeconds: 60 * 60 };

function computeCodeHmac(config, { email, scope, code }) {
  return computeHmac(config.secretKey, `${scope}:${email}:${code}`);
}

/**
 * Replaces the code of `email` in `scope` and emails it. The email is sent in the request, so that
 * the code is never stored in a job and a mail outage is reported to the caller.
 */
export async function sendOneTimeCode(dependencies, { email, scope, subject, instruction }) {
  const { config, database, mailer } = dependencies;
  const settings = await getProgramSettings(database);
  await consumeRateLimit(database, CODE_REQUEST_LIMIT, email);

  const code = generateDigits(6);
  await upsertOneTimeCode(database, {
    email,
    scope,
    codeHmac: computeCodeHmac(config, { email, scope, code }),
    expiresAt: addDuration(new Date(), { minutes: CODE_LIFETIME_MINUTES }),
  });

  const content = renderEmail(settings, {
    subject,
    paragraphs: [`${instruction} It works for ${CODE_LIFETIME_MINUTES} minutes.`],
    code,
    footnote: "Never share this code. If you didn't ask for it, you can ignore this email.",
  });
  try {
    await mailer.sendMail({ to: email, ...content });
  } catch (cause) {
    await refundRateLimit(database, CODE_REQUEST_LIMIT, email);
    throw new UnavailableError('EMAIL_NOT_SENT', 'SMTP server did not accept the email', { cause });
  }
}

/** Consumes the code, or throws CODE_EXPIRED or CODE_INCORRECT. Call it outside a transaction. */
export async function verifyOneTimeCode({ config, database }, { email, scope, code }) {
  // Both counters are incremented before the comparison, so concurrent guesses cannot exceed them.
  await consumeRateLimit(database, FAILED_ATTEMPT_LIMIT, email);
  const storedCode = await incrementAttemptCount(database, { email, scope });
  const isUsable =
    storedCode?.expiresAt > new Date() && storedCode.attemptCount <= MAX_ATTEMPTS_PER_CODE;
  if (!isUsable) {
    throw new UnprocessableError('CODE_EXPIRED', 'code is expired, used or out of attempts');
  }

  const codeHmac = computeCodeHmac(config, { email, scope, code });
  const rowCount = await deleteMatchingCode(database, { email, scope, codeHmac });
  if (rowCount === 0) {
    throw new UnprocessableError('CODE_INCORRECT', 'code does not match', {
      remainingAttemptCount: MAX_ATTEMPTS_PER_CODE - storedCode.attemptCount,
    });
  }
  await refundRateLimit(database, FAILED_ATTEMPT_LIMIT, email);
}
