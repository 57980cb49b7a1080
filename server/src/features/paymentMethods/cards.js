import cardValidator from 'card-validator';

/** A card is valid through the last day of its expiry month. `date` is YYYY-MM-DD. */
export function isCardExpired({ expMonth, expYear }, date) {
  const [year, month] = date.split('-').map(Number);
  return expYear < year || (expYear === year && expMonth < month);
}

/** `Visa 4242`. `brand` is a card-validator type, such as `american-express`. */
export function formatCardLabel({ brand, last4 }) {
  return `${cardValidator.creditCardType.getTypeInfo(brand).niceType} ${last4}`;
}

/** The only parts of a card that may be stored. */
export function getStorableDetails({ number, expMonth, expYear }) {
  const brand = cardValidator.number(number).card.type;
  return { brand, last4: number.slice(-4), expMonth, expYear };
}
