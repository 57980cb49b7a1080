import { ROUTES } from '../constants/routes';
import { openTab, rootNavigation } from './rootNavigation';

export const DEEP_LINK_PREFIX = 'pacewell://';

// An id becomes part of an API path, so only a UUID matches.
const ID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

const INBOX_TARGET = { routeName: ROUTES.INBOX, isTab: true };

const TARGETS = new Map([
  ['pacewell://home', { routeName: ROUTES.HOME, isTab: true }],
  ['pacewell://inbox', INBOX_TARGET],
  ['pacewell://inbox/:id', { routeName: ROUTES.NOTIFICATION, idName: 'notificationId' }],
  ['pacewell://balance', { routeName: ROUTES.BALANCE }],
  ['pacewell://pay', { routeName: ROUTES.MAKE_PAYMENT }],
  ['pacewell://payments/:id', { routeName: ROUTES.PAYMENT, idName: 'paymentId' }],
  ['pacewell://payment-methods', { routeName: ROUTES.PAYMENT_METHODS }],
  ['pacewell://autopay', { routeName: ROUTES.AUTOPAY }],
  ['pacewell://unlock-codes', { routeName: ROUTES.UNLOCK_HISTORY }],
  ['pacewell://documents', { routeName: ROUTES.DOCUMENTS }],
  ['pacewell://appointments/:id', { routeName: ROUTES.APPOINTMENT, idName: 'appointmentId' }],
  ['pacewell://notes', { routeName: ROUTES.NOTES }],
  ['pacewell://profile', { routeName: ROUTES.EDIT_PROFILE }],
  ['pacewell://privacy', { routeName: ROUTES.PRIVACY }],
  ['pacewell://program', { routeName: ROUTES.PROGRAM }],
  ['pacewell://vehicles', { routeName: ROUTES.VEHICLES }],
]);

/** Returns `{ routeName, params, isTab }`. An unknown link resolves to the inbox. */
export function resolveDeepLink(deepLink) {
  const baseLink = deepLink.split(/[?#]/)[0].replace(/\/$/, '');
  const id = baseLink.match(ID_PATTERN)?.[0];
  const { idName, ...target } = TARGETS.get(baseLink.replace(ID_PATTERN, ':id')) ?? INBOX_TARGET;
  if (!idName) return target;
  return id ? { ...target, params: { [idName]: id } } : INBOX_TARGET;
}

export function openDeepLink(deepLink) {
  const { routeName, params, isTab } = resolveDeepLink(deepLink);
  if (isTab) openTab(routeName);
  else rootNavigation.navigate(routeName, params);
}
