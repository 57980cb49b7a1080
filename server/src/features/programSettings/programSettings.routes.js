import { programSettingsInputSchema, programSettingsSchema } from './programSettings.schemas.js';
import { getPublishedSettings, saveProgramSettings } from './programSettings.service.js';

export const programSettingsRoutes = [
  {
    method: 'get',
    path: '/program-settings',
    operationId: 'getProgramSettings',
    summary: "Read the program's contact details, fees and limits",
    access: 'public',
    response: programSettingsSchema,
    errors: { 503: ['PROGRAM_NOT_CONFIGURED'] },
    handler: (input, dependencies) => getPublishedSettings(dependencies),
  },
  {
    method: 'put',
    path: '/staff/program-settings',
    operationId: 'saveProgramSettings',
    summary: "Publish the program's settings and fees",
    access: 'staff',
    body: programSettingsInputSchema,
    response: programSettingsSchema,
    errors: { 409: ['CURRENCY_IN_USE'] },
    handler: ({ body }, dependencies) => saveProgramSettings(dependencies, body),
  },
];
