/** The gateway refused the message, and would refuse a retry too. */
export class PermanentDeliveryError extends Error {
  name = 'PermanentDeliveryError';
}

/** The response body is discarded unread, because it can quote the recipient's number. */
export async function assertDeliveryAccepted(response, { gatewayName, permanentStatuses }) {
  await response.body?.cancel();
  if (response.ok) return;
  const message = `${gatewayName} replied status=${response.status}`;
  if (permanentStatuses.includes(response.status)) throw new PermanentDeliveryError(message);
  throw new Error(message);
}
