// Constructing an Intl.NumberFormat is slow on Hermes, and lists format an amount in every row.
const formatsByCurrency = new Map();

/** `$1,250.00`, or `−$10.00` for a negative amount. */
export function formatCents(amountCents, currency) {
  if (!formatsByCurrency.has(currency)) {
    formatsByCurrency.set(
      currency,
      new Intl.NumberFormat('en-US', { style: 'currency', currency }),
    );
  }
  return formatsByCurrency
    .get(currency)
    .format(amountCents / 100)
    .replace('-', '−');
}
