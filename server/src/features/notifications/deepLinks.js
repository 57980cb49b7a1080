/** Every link that a notification can carry. The app has a screen for each. */
export const DEEP_LINKS = {
  home: 'pacewell://home',
  inbox: 'pacewell://inbox',
  notification: 'pacewell://inbox/:id',
  balance: 'pacewell://balance',
  makePayment: 'pacewell://pay',
  payment: 'pacewell://payments/:id',
  paymentMethods: 'pacewell://payment-methods',
  autopay: 'pacewell://autopay',
  unlockCodes: 'pacewell://unlock-codes',
  documents: 'pacewell://documents',
  appointment: 'pacewell://appointments/:id',
  notes: 'pacewell://notes',
  profile: 'pacewell://profile',
  privacy: 'pacewell://privacy',
  program: 'pacewell://program',
  vehicles: 'pacewell://vehicles',
};

/** Replaces the `:id` of a DEEP_LINKS template. */
export function buildDeepLink(template, id) {
  return template.replace(':id', id);
}
