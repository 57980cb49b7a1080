import { formatCents } from '../../utils/money.js';
import { buildDeepLink, DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { formatCardLabel } from '../paymentMethods/cards.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';

const FAILURE_REASONS = {
  CARD_DECLINED: 'Your bank declined the card.',
  INSUFFICIENT_FUNDS: "The card doesn't have enough funds.",
  CARD_EXPIRED: 'The card has expired.',
  INCORRECT_CARD_DETAILS: "Your bank didn't accept the card's details.",
  AUTHENTICATION_REQUIRED: "Your bank asked for an extra check that we can't complete.",
  PROCESSING_ERROR: "The card couldn't be processed.",
  NOT_CONFIRMED: "Your bank didn't confirm it. If a charge appears later, we'll refund it.",
};

const NOTIFICATION_TEMPLATES = {
  succeeded: ({ amount, cardLabel }) => ({
    title: 'Payment received',
    body: `Thank you. We received ${amount} from ${cardLabel}.`,
  }),
  failed: ({ amount, cardLabel, payment }) => ({
    title: `${payment.isAutopay ? 'Autopay' : 'Payment'} didn't go through`,
    body: [
      `We couldn't charge ${amount} to ${cardLabel}.`,
      FAILURE_REASONS[payment.failureCode],
      payment.isAutopay
        ? "Autopay won't retry this charge, so please pay in the app."
        : 'Please try again or use another card.',
    ].join(' '),
    isEmailed: true,
  }),
  codeIssued: ({ amount, cardLabel }) => ({
    title: 'Your code is ready',
    body: `We received ${amount} from ${cardLabel}. Your unlock code is saved in Unlock history.`,
    deepLink: DEEP_LINKS.unlockCodes,
  }),
  codeNotIssued: ({ amount, cardLabel }) => ({
    title: "We couldn't issue your code",
    body: `That device is no longer active, so we're refunding ${amount} to ${cardLabel}.`,
    isEmailed: true,
  }),
  refunded: ({ amount, cardLabel }) => ({
    title: 'Payment refunded',
    body: `We refunded ${amount} to ${cardLabel}. Your bank may take a few days to show it.`,
  }),
  refundedToBalance: ({ amount, cardLabel }) => ({
    title: 'Payment refunded',
    body: `We refunded ${amount} to ${cardLabel} and added it back to your balance.`,
  }),
};

/** @param {keyof typeof NOTIFICATION_TEMPLATES} eventName */
export async function notifyPaymentEvent(transaction, payment, eventName) {
  const { currency } = await getProgramSettings(transaction);
  await createNotification(transaction, {
    clientId: payment.clientId,
    kind: 'payment',
    deepLink: buildDeepLink(DEEP_LINKS.payment, payment.id),
    ...NOTIFICATION_TEMPLATES[eventName]({
      payment,
      amount: formatCents(payment.amountCents, currency),
      cardLabel: formatCardLabel(payment.card),
    }),
  });
}
