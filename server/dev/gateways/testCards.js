/** The fake processor's behaviour by card number. Any other valid number succeeds. */
export const TEST_CARDS = {
  success: { number: '4242424242424242', description: 'succeeds' },
  declined: { number: '4000000000000002', description: 'is declined' },
  insufficientFunds: { number: '4000000000009995', description: 'has insufficient funds' },
  delayed: { number: '4000000000000077', description: 'stays pending, then succeeds' },
  timeoutAfterCharge: { number: '4000000000000119', description: 'is charged, then times out' },
  timeoutBeforeCharge: { number: '4000000000000259', description: 'times out uncharged' },
  refusedOnSave: { number: '4000000000000127', description: 'cannot be saved' },
};
