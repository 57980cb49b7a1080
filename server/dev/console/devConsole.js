import { fileURLToPath } from 'node:url';
import express from 'express';
import swaggerUi from 'swagger-ui-express';
import { buildOpenApiDocument } from '../../scripts/buildOpenApiDocument.js';

const PAGE_DIRECTORY = fileURLToPath(new URL('page', import.meta.url));

/** It exposes sign-in codes and a staff key, so it must listen on loopback only. */
export function createDevConsole({ apiUrl, staffToken, sentMessages, faultInjection }) {
  const openApiDocument = { ...buildOpenApiDocument(), servers: [{ url: apiUrl }] };
  return express()
    .use(express.static(PAGE_DIRECTORY))
    .get('/staff-credentials', (request, response) => response.json({ apiUrl, staffToken }))
    .get('/sent-messages', (request, response) => response.json(sentMessages))
    .all('/fault', express.json(), faultInjection.handleFaultRequest)
    .use('/api-reference', swaggerUi.serve, swaggerUi.setup(openApiDocument));
}
