import { TEST_CARDS } from '../gateways/testCards.js';

const VISA = TEST_CARDS.success.number;
const VISA_WITHOUT_FUNDS = TEST_CARDS.insufficientFunds.number;
const MASTERCARD = '5555555555554444';
const AMERICAN_EXPRESS = '378282246310005';

/**
 * The billing history of each test login. The first card is the default. `latestOutcomes` describes
 * the newest fees, oldest first; every earlier fee was paid on time.
 */
export const BILLING_PROFILES = {
  active: {
    cardNumbers: [VISA, MASTERCARD],
    autopayCardIndex: 0,
    latestOutcomes: ['declinedThenPaid', 'unpaid'],
    credit: { daysAgo: 6, amountCents: 3900, description: 'Cash paid at a centre' },
    unlockDaysAgo: [75, 24],
  },
  overdue: {
    cardNumbers: [MASTERCARD, VISA_WITHOUT_FUNDS],
    autopayCardIndex: 1,
    latestOutcomes: ['declined', 'unpaid'],
    unlockDaysAgo: [41],
  },
  pending: { cardNumbers: [VISA], latestOutcomes: ['unpaid'] },
  checkin: { cardNumbers: [MASTERCARD], latestOutcomes: [] },
  suspended: {
    cardNumbers: [AMERICAN_EXPRESS],
    latestOutcomes: ['unpaid', 'unpaid', 'unpaid'],
    unlockDaysAgo: [130, 96],
  },
  closed: { cardNumbers: [VISA], latestOutcomes: [], unlockDaysAgo: [310] },
};
