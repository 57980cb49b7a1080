const TIMEOUT_MS = 15_000;

/** Holds the reply's error code and never its message, which can quote card details. */
class HyperswitchError extends Error {
  constructor({ method, status, code }) {
    super(`Hyperswitch replied to ${method} with status=${status} code=${code}`);
    this.name = 'HyperswitchError';
    this.code = code;
  }
}

/** Returns a function that resolves to the reply's JSON, and rejects for an error reply. */
export function createHyperswitchClient({ url, apiKey }) {
  return async function sendRequest(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: { 'api-key': apiKey, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const reply = await response.json().catch(() => ({ error: { code: 'INVALID_JSON' } }));
    // Hyperswitch sends some errors with HTTP 200.
    if (!response.ok || reply.error) {
      throw new HyperswitchError({ method, status: response.status, code: reply.error?.code });
    }
    return reply;
  };
}

/** Resolves to null when `request` fails with the Hyperswitch error `errorCode`. */
export function convertErrorToNull(request, errorCode) {
  return request.catch((error) => {
    if (error instanceof HyperswitchError && error.code === errorCode) return null;
    throw error;
  });
}
