/** `$89.00` */
export function formatCents(amountCents, currency) {
  return (amountCents / 100).toLocaleString('en-US', { style: 'currency', currency });
}
