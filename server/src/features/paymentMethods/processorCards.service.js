import { UnavailableError, UnprocessableError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/jobQueue.js';
import { addDuration } from '../../utils/dates.js';
import { hasPendingPayments, listPaymentMethods } from './paymentMethods.repository.js';

const PENDING_PAYMENT_RECHECK_INTERVAL = { minutes: 5 };

/**
 * Resolves to the card's `processorRef`.
 * @param {import('../../gateways/paymentProcessor.js').CardDetails} cardDetails
 */
export async function tokeniseCard(paymentProcessor, cardDetails) {
  const savedCard = await paymentProcessor.saveCard(cardDetails).catch((cause) => {
    throw new UnavailableError('CARD_NOT_SAVED', 'saveCard returned no result', { cause });
  });
  if (savedCard.status === 'failed') {
    throw new UnprocessableError('CARD_REFUSED', 'the processor refused to save the card', {
      failureCode: savedCard.failureCode,
    });
  }
  return savedCard.processorRef;
}

export function enqueueCardDeletion(transaction, { clientId, processorRef }, options) {
  return enqueueJob(transaction, 'delete_processor_card', { clientId, processorRef }, options);
}

export async function deleteProcessorCard({ database, paymentProcessor }, card) {
  // A processor can return the same reference when the client saves the same card again.
  const methods = await listPaymentMethods(database, card.clientId);
  if (methods.some((method) => method.processorRef === card.processorRef)) return;

  // A pending payment may not have reached the processor yet.
  if (await hasPendingPayments(database, card.clientId)) {
    const runAt = addDuration(new Date(), PENDING_PAYMENT_RECHECK_INTERVAL);
    await enqueueCardDeletion(database, card, { runAt });
    return;
  }
  await paymentProcessor.deleteCard(card.processorRef);
}
