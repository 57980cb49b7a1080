import { consumeRateLimit } from '../../http/rateLimits.js';
import { findOrCreateClient } from '../clients/clients.service.js';
import { sendOneTimeCode, verifyOneTimeCode } from './oneTimeCodes.service.js';
import { createSession } from './sessions.service.js';

const SIGN_IN_SCOPE = 'sign_in';
// Mobile carriers put many phones behind one IP address.
const IP_ADDRESS_LIMIT = { name: 'sign_in_ip_address', maxCount: 200, windowSeconds: 15 * 60 };

export async function startSignIn(dependencies, { email, ipAddress }) {
  await consumeRateLimit(dependencies.database, IP_ADDRESS_LIMIT, ipAddress);
  await sendOneTimeCode(dependencies, {
    email,
    scope: SIGN_IN_SCOPE,
    subject: 'Your Pacewell sign-in code',
    instruction: 'Enter this code in the app to sign in.',
  });
}

export async function completeSignIn(dependencies, { email, code, ipAddress }) {
  await consumeRateLimit(dependencies.database, IP_ADDRESS_LIMIT, ipAddress);
  await verifyOneTimeCode(dependencies, { email, scope: SIGN_IN_SCOPE, code });

  return dependencies.database.runTransaction(async (transaction) => {
    const { clientId, isNewClient } = await findOrCreateClient(transaction, email);
    return { token: await createSession(transaction, clientId), clientId, isNewClient };
  });
}
