import { findPreferences, savePreferences } from './preferences.repository.js';
import { preferenceChoicesSchema, preferencesSchema } from './preferences.schemas.js';
import { unsubscribeRoutes } from './unsubscribe.routes.js';

export const preferencesRoutes = [
  {
    method: 'get',
    path: '/preferences',
    operationId: 'getPreferences',
    summary: 'Get the news categories that the client receives',
    access: 'client',
    response: preferencesSchema,
    handler: ({ client }, { database }) => findPreferences(database, client),
  },
  {
    method: 'put',
    path: '/preferences',
    operationId: 'savePreferences',
    summary: 'Turn news categories on or off',
    description: 'An omitted category keeps its value. Account notices cannot be turned off.',
    access: 'client',
    body: preferenceChoicesSchema.partial().meta({ id: 'PreferenceChoices' }),
    response: preferencesSchema,
    async handler({ client, body }, { database }) {
      await savePreferences(database, client.id, body);
      return findPreferences(database, client);
    },
  },
  ...unsubscribeRoutes,
];
