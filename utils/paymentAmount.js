import { formatCents } from './money';
import { extractDigits } from './text';

// Each captures the whole units and up to two decimal digits.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 8.20 or 12,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.00
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.250,00
];

function getCurrencySymbol(currency) {
  return formatCents(0, currency).replace(/[\d.\s]/g, '');
}

function removeCurrencySymbol(text, currency) {
  return text.normalize('NFKC').replace(/\s/g, '').replace(getCurrencySymbol(currency), '');
}

/** Prefixes typed text with the symbol, which the numeric keypad has no key for. */
export function addCurrencySymbol(text, currency) {
  return /^[\d.,]+$/.test(text) ? getCurrencySymbol(currency) + text : text;
}

/** Parses an amount as people type it, without floating-point arithmetic. Null if it is not one. */
export function parseAmountCents(text, currency) {
  const numberText = removeCurrencySymbol(text, currency);
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match || !extractDigits(numberText)) return null;
  const [, units, decimals = ''] = match;
  return Number(extractDigits(units) + decimals.padEnd(2, '0'));
}

/** The field error for the result of `parseAmountCents`, or null if the amount is payable. */
export function getAmountError(amountCents, { balanceCents, currency }, minPaymentCents) {
  if (amountCents === null) return 'Enter an amount like 25.00';
  if (amountCents > balanceCents) return 'Amount exceeds balance';
  if (amountCents < minPaymentCents) {
    return `The minimum payment is ${formatCents(minPaymentCents, currency)}`;
  }
  return null;
}
