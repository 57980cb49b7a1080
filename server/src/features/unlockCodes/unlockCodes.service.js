import { addDuration } from '../../utils/dates.js';
import { generateDigits } from '../../utils/tokens.js';
import { insertUnlockCode, listFeedEntries } from './unlockCodes.repository.js';

const CODE_DIGIT_COUNT = 8;
const CODE_LIFETIME = { hours: 72 };

/** Takes the global feed lock, so call it last in `transaction`. */
export async function issueUnlockCode(transaction, payment) {
  const issuedAt = new Date();
  await insertUnlockCode(transaction, {
    clientId: payment.clientId,
    deviceId: payment.deviceId,
    paymentId: payment.id,
    code: generateDigits(CODE_DIGIT_COUNT),
    issuedAt,
    expiresAt: addDuration(issuedAt, CODE_LIFETIME),
  });
}

export async function readUnlockCodeFeed(database, query) {
  const entries = await listFeedEntries(database, query);
  return {
    items: entries.map(({ feedPosition, ...item }) => item),
    nextCursor: String(entries.at(-1)?.feedPosition ?? query.cursor),
  };
}
