import { ConflictError, requireRecord, UnprocessableError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { LIMITS } from '../../limits.js';
import { getToday } from '../../utils/dates.js';
import { formatFullName } from '../clients/clientFormatting.js';
import { findClient } from '../clients/clients.repository.js';
import { assertNotErased } from '../clients/erasedClients.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { getProgramDate, getProgramSettings } from '../programSettings/programSettings.service.js';
import { getStorableDetails, isCardExpired } from './cards.js';
import {
  findPaymentMethod,
  insertPaymentMethod,
  listPaymentMethods,
  markMethodRemoved,
  updateDefaultMethod,
  updatePaymentMethod,
} from './paymentMethods.repository.js';
import { enqueueCardDeletion, tokeniseCard } from './processorCards.service.js';

const ADD_CARD_LIMIT = { name: 'add_card', maxCount: 15, windowSeconds: 3600 };

function formatPaymentMethod({ clientId, processorRef, ...method }, today) {
  return { ...method, isExpired: isCardExpired(method, today) };
}

export async function getPaymentMethod(database, clientId, methodId) {
  return requireRecord(
    await findPaymentMethod(database, clientId, methodId),
    `methodId=${methodId}`,
  );
}

export function assertCardUnexpired(card, today) {
  if (isCardExpired(card, today)) {
    throw new UnprocessableError('CARD_EXPIRED', `the card's expiry month is before ${today}`);
  }
}

export async function listSavedCards(database, clientId) {
  const today = await getProgramDate(database);
  const methods = await listPaymentMethods(database, clientId);
  return methods.map((method) => formatPaymentMethod(method, today));
}

// No value derived from the whole number is stored, so brand and last4 identify a card.
function findSameCard(methods, card) {
  return methods.find((method) => method.brand === card.brand && method.last4 === card.last4);
}

function assertWithinCardLimit(methods, card) {
  if (methods.length >= LIMITS.maxPaymentMethods && !findSameCard(methods, card)) {
    throw new ConflictError('TOO_MANY_CARDS', `the client has ${methods.length} saved cards`);
  }
}

async function storeCard(transaction, clientId, card) {
  await lockAccount(transaction, clientId);
  assertNotErased(await findClient(transaction, clientId));
  const methods = await listPaymentMethods(transaction, clientId);
  assertWithinCardLimit(methods, card);

  const savedMethod = findSameCard(methods, card);
  if (savedMethod) {
    await updatePaymentMethod(transaction, savedMethod.id, card);
    await enqueueCardDeletion(transaction, savedMethod);
  }
  const { id } = savedMethod ?? (await insertPaymentMethod(transaction, clientId, card));
  if (card.isDefault || methods.length === 0) await updateDefaultMethod(transaction, clientId, id);
  return findPaymentMethod(transaction, clientId, id);
}

/** Saves a new card, or updates the saved card that has the same brand and last four digits. */
export async function addCard({ database, paymentProcessor }, clientId, { isDefault, ...input }) {
  await consumeRateLimit(database, ADD_CARD_LIMIT, clientId);
  const { currency, timeZone } = await getProgramSettings(database);
  const today = getToday(timeZone);
  const details = getStorableDetails(input);
  assertCardUnexpired(details, today);
  assertWithinCardLimit(await listPaymentMethods(database, clientId), details);

  const holderName = formatFullName(await findClient(database, clientId));
  const card = { ...input, clientId, currency, holderName };
  const processorRef = await tokeniseCard(paymentProcessor, card);

  try {
    const method = await database.runTransaction((transaction) =>
      storeCard(transaction, clientId, { ...details, processorRef, isDefault }),
    );
    return formatPaymentMethod(method, today);
  } catch (error) {
    await enqueueCardDeletion(database, { clientId, processorRef });
    throw error;
  }
}

export function setDefaultCard(database, clientId, methodId) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    const today = await getProgramDate(transaction);
    const method = await getPaymentMethod(transaction, clientId, methodId);
    assertCardUnexpired(method, today);
    await updateDefaultMethod(transaction, clientId, methodId);
    return formatPaymentMethod({ ...method, isDefault: true }, today);
  });
}

async function promoteNewestCard(transaction, clientId) {
  const cards = await listSavedCards(transaction, clientId);
  const successor = cards.find((card) => !card.isExpired) ?? cards[0];
  if (successor) await updateDefaultMethod(transaction, clientId, successor.id);
}

export function removeCard(database, clientId, methodId) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    const method = await getPaymentMethod(transaction, clientId, methodId);
    if (method.isUsedByAutopay) {
      throw new ConflictError(
        'METHOD_USED_BY_AUTOPAY',
        `methodId=${methodId} is referenced by autopay`,
      );
    }
    await markMethodRemoved(transaction, methodId);
    if (method.isDefault) await promoteNewestCard(transaction, clientId);
    await enqueueCardDeletion(transaction, method);
  });
}
