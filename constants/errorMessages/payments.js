export const PAYMENTS_ERROR_MESSAGES = {
  AMOUNT_BELOW_MINIMUM: 'That amount is below the minimum payment.',
  AMOUNT_EXCEEDS_BALANCE: "Your balance has changed, so we didn't charge you. Check the amount.",
  DEVICE_NOT_ACTIVE: "That device is no longer active, so we didn't charge you.",
  UNLOCK_FEE_CHANGED: "The unlock fee has changed, so we didn't charge you. Check the new fee.",
  UNLOCK_NOT_OFFERED: "Your program doesn't sell unlock codes. Call us for help.",

  AUTHENTICATION_REQUIRED:
    "Your bank asked for an extra check that we can't complete. Use another card.",
  CARD_DECLINED: 'Your bank declined this card. Use another card, or call your bank.',
  INCORRECT_CARD_DETAILS:
    "Your bank didn't accept this card's details. Check them, or use another card.",
  INSUFFICIENT_FUNDS: "This card doesn't have enough funds. Add funds, or use another card.",
  NOT_CONFIRMED:
    "Your bank didn't confirm this payment. If a charge appears later, we'll refund it.",
  PROCESSING_ERROR: "This card couldn't be processed. Try again, or use another card.",
};
