import { authenticateStaffKey } from '../features/staffKeys/staffKeys.service.js';
import { ClientStateError, UnauthorizedError } from './errors.js';

function readBearerToken(request) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new UnauthorizedError('Authorization header has no bearer token');
  return token;
}

/** Sets `response.locals.client` or `response.locals.staffKey`, by the route's `access`. */
export function createAuthenticationMiddleware(
  { access, allowedStates },
  { database, authenticateSession },
) {
  return async function authenticateRequest(request, response, next) {
    if (access === 'staff') {
      response.locals.staffKey = await authenticateStaffKey(database, readBearerToken(request));
    } else if (access !== 'public') {
      const client = await authenticateSession(readBearerToken(request));
      response.locals.client = client;
      if (allowedStates && !allowedStates.includes(client.state)) {
        throw new ClientStateError(client.state, allowedStates);
      }
    }
    next();
  };
}
