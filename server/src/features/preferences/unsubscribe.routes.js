import { z } from 'zod';
import { renderHtmlPage } from '../../http/htmlPage.js';
import { createTextSchema } from '../../http/schemas.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { savePreferences } from './preferences.repository.js';
import { verifyUnsubscribeToken } from './unsubscribeTokens.js';

const ACCOUNT_NOTICES_TEXT =
  "You'll still get notices about your account, payments, visits and documents.";
const APP_PREFERENCES_TEXT =
  'To choose what you get, open the Pacewell app and go to Account, then Communication preferences.';
const INVALID_LINK_PAGE = {
  title: "This link doesn't work",
  paragraphs: ['Part of it may be missing. Try the link in the email again.', APP_PREFERENCES_TEXT],
};

const UNSUBSCRIBE_ROUTE = {
  path: '/unsubscribe/:token',
  access: 'public',
  params: z.object({ token: createTextSchema(200) }),
  responseTypes: ['text/html'],
};

/** `handleSubscription` runs only for a valid token, and resolves to the page to send. */
function createPageHandler(handleSubscription) {
  return async function sendPage({ params, response }, { config, database }) {
    const { name: programName, postalAddress } = await getProgramSettings(database);
    const subscription = verifyUnsubscribeToken(config.secretKey, params.token);
    const page = subscription
      ? await handleSubscription(subscription, database)
      : INVALID_LINK_PAGE;
    response
      .status(subscription ? 200 : 404)
      .send(renderHtmlPage({ ...page, programName, footnote: postalAddress }));
  };
}

export const unsubscribeRoutes = [
  {
    ...UNSUBSCRIBE_ROUTE,
    method: 'get',
    operationId: 'getUnsubscribePage',
    summary: 'Show the unsubscribe confirmation page',
    description: 'It changes nothing, because mail scanners open links. An invalid token is a 404.',
    handler: createPageHandler(({ category }) => ({
      title: `Unsubscribe from ${category}?`,
      paragraphs: [ACCOUNT_NOTICES_TEXT],
      submitLabel: 'Unsubscribe',
    })),
  },
  {
    ...UNSUBSCRIBE_ROUTE,
    method: 'post',
    operationId: 'unsubscribeFromNews',
    summary: 'Turn off a news category in one click (RFC 8058)',
    description: 'The request body is ignored. An invalid token is a 404.',
    handler: createPageHandler(async ({ clientId, category }, database) => {
      await savePreferences(database, clientId, { [category]: false });
      return {
        tag: { label: 'Unsubscribed', variant: 'success' },
        title: `You won't get ${category} any more`,
        paragraphs: [ACCOUNT_NOTICES_TEXT, APP_PREFERENCES_TEXT],
      };
    }),
  },
];
