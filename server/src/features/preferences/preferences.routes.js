import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { findPreferences, savePreferences } from './preferences.repository.js';
import { unsubscribeRoutes } from './unsubscribe.routes.js';

const choicesSchema = z.object({
  newsletters: z.boolean(),
  promotions: z.boolean(),
  updates: z.boolean(),
});

const preferencesSchema = choicesSchema
  .extend({
    clientId: idSchema,
    pushToken: z
      .string()
      .nullable()
      .meta({ description: 'The token that this session registered.' }),
  })
  .meta({ id: 'Preferences' });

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
    body: choicesSchema.partial().meta({ id: 'PreferenceChoices' }),
    response: preferencesSchema,
    async handler({ client, body }, { database }) {
      await savePreferences(database, client.id, body);
      return findPreferences(database, client);
    },
  },
  ...unsubscribeRoutes,
];
