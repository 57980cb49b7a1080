import cardValidator from 'card-validator';

function getBrandName(brand) {
  return cardValidator.creditCardType.getTypeInfo(brand)?.niceType ?? 'Card';
}

function padMonth(month) {
  return String(month).padStart(2, '0');
}

/** `Visa 4242` */
export function formatCardLabel({ brand, last4 }) {
  return `${getBrandName(brand)} ${last4}`;
}

/** `Visa •••• 4242` */
export function formatMaskedCard({ brand, last4 }) {
  return `${getBrandName(brand)} ••••\u00A0${last4}`;
}

/** `Visa ending 4242`, for screen readers. */
export function formatSpokenCard({ brand, last4 }) {
  return `${getBrandName(brand)} ending ${last4}`;
}

/** `08/29` */
export function formatExpiry({ expMonth, expYear }) {
  return `${padMonth(expMonth)}/${String(expYear).slice(-2)}`;
}

/** `Expires 08/29` or `Expired 08/26` */
export function describeExpiry(method) {
  return `${method.isExpired ? 'Expired' : 'Expires'} ${formatExpiry(method)}`;
}

/** `2029-08`, which compares with the first seven characters of a YYYY-MM-DD date. */
export function getExpiryMonth({ expMonth, expYear }) {
  return `${expYear}-${padMonth(expMonth)}`;
}

/** The default card or, if that has expired, the first unexpired one. */
export function findPreferredMethod(methods) {
  const usableMethods = methods.filter((method) => !method.isExpired);
  return usableMethods.find((method) => method.isDefault) ?? usableMethods[0];
}
