import { httpClient } from './httpClient';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<Uint8Array>} */
export async function downloadFile(path) {
  const options = { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS };
  return new Uint8Array(await httpClient.get(path, options));
}
