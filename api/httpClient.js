import axios from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/** `status` is undefined and `code` is NETWORK_ERROR when no reply arrived. */
export class ApiError extends Error {
  constructor({ status, problem }) {
    super(problem.detail);
    this.name = 'ApiError';
    this.status = status;
    this.code = problem.code;
    /** @type {import('./schema').Problem} */
    this.problem = problem;
  }
}

/** Resolves to the response body and rejects with an ApiError. */
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

let credentials = null;

export function setApiUrl(apiUrl) {
  httpClient.defaults.baseURL = apiUrl;
}

/** Resolves a path that the server sent, such as a video's `url`, against the API address. */
export function resolveApiPath(path) {
  return httpClient.getUri({ url: path });
}

/** @param {{ token: string, onUnauthorized: () => void } | null} nextCredentials */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
}

function getAuthorizationHeader() {
  return credentials && `Bearer ${credentials.token}`;
}

// A failed download's problem document arrives as bytes.
function readErrorBody({ config, headers, data }) {
  const isProblemDocument = headers['content-type']?.includes('json');
  if (config.responseType !== 'arraybuffer' || !isProblemDocument) return data;
  return JSON.parse(new TextDecoder().decode(data));
}

// An axios error holds the request body, which can be a card number, so it is never passed on.
function convertToApiError({ response, message }) {
  if (!response) return new ApiError({ problem: { code: 'NETWORK_ERROR', detail: message } });
  const body = readErrorBody(response);
  const problem = body?.code ? body : { code: 'HTTP_ERROR', detail: message };
  return new ApiError({ status: response.status, problem });
}

httpClient.interceptors.request.use((request) => {
  if (credentials) request.headers.Authorization = getAuthorizationHeader();
  return request;
});

httpClient.interceptors.response.use(
  (response) => response.data,
  (error) => {
    // A late reply to an earlier session's request must not end the current session.
    const isCurrentSession = error.config?.headers.Authorization === getAuthorizationHeader();
    if (error.response?.status === 401 && isCurrentSession) credentials.onUnauthorized();
    throw convertToApiError(error);
  },
);
