import { randomUUID } from 'node:crypto';
import { assertDeliveryAccepted } from './deliveryErrors.js';

const TIMEOUT_MS = 10_000;
const RING_TIMEOUT_SECONDS = 45;
const PERMANENT_STATUSES = [400, 401, 403];

export function createAsteriskVoiceSender(settings) {
  const { url, username, password, endpointTemplate, context, callerId } = settings;
  const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;

  return {
    /** Resolves when dialling begins. The dialplan in `context` speaks REMINDER_TEXT. */
    async startCall({ to, text }) {
      const query = new URLSearchParams({
        endpoint: endpointTemplate.replace('{number}', to),
        context,
        extension: 's',
        priority: 1,
        callerId,
        timeout: RING_TIMEOUT_SECONDS,
        formats: 'ulaw',
      });
      const response = await fetch(`${url}/ari/channels/${randomUUID()}?${query}`, {
        method: 'POST',
        headers: { Authorization: authorization, 'Content-Type': 'application/json' },
        body: JSON.stringify({ variables: { REMINDER_TEXT: text } }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await assertDeliveryAccepted(response, {
        gatewayName: 'Asterisk',
        permanentStatuses: PERMANENT_STATUSES,
      });
    },
  };
}
