import { z } from 'zod';
import { emailSchema } from '../../http/schemas.js';
import { oneTimeCodeSchema, sessionSchema } from './auth.schemas.js';
import { completeSignIn, startSignIn } from './auth.service.js';
import { deleteClientSessions, deleteSession } from './sessions.repository.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/start',
    operationId: 'startSignIn',
    summary: 'Email a one-time sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    errors: { 429: ['RATE_LIMITED'], 503: ['EMAIL_NOT_SENT', 'PROGRAM_NOT_CONFIGURED'] },
    handler: ({ body, request }, dependencies) =>
      startSignIn(dependencies, { ...body, ipAddress: request.ip }),
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'completeSignIn',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: z.object({ email: emailSchema, code: oneTimeCodeSchema }),
    response: sessionSchema,
    errors: { 422: ['CODE_INCORRECT', 'CODE_EXPIRED'], 429: ['RATE_LIMITED'] },
    handler: ({ body, request }, dependencies) =>
      completeSignIn(dependencies, { ...body, ipAddress: request.ip }),
  },
  {
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Revoke this session',
    access: 'client',
    handler: ({ client }, { database }) => deleteSession(database, client.sessionId),
  },
  {
    method: 'delete',
    path: '/auth/sessions',
    operationId: 'deleteAllSessions',
    summary: 'Revoke every session of the client',
    access: 'client',
    handler: ({ client }, { database }) => deleteClientSessions(database, client.id),
  },
];
