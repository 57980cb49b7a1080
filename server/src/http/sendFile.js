import { pipeline } from 'node:stream/promises';

/**
 * Streams a file as the reply of a route that declares `responseTypes`.
 * @param {import('express').Response} response
 * @param {object} file
 * @param {import('node:stream').Readable} file.stream
 * @param {string} file.contentType
 * @param {string} [file.fileName] Marks the reply as an attachment with this name.
 * @param {number} [file.sizeBytes] Without it, the reply uses chunked encoding.
 */
export async function sendFile(response, { stream, contentType, fileName, sizeBytes }) {
  if (fileName) response.attachment(fileName);
  response.type(contentType);
  if (sizeBytes !== undefined) response.set('Content-Length', String(sizeBytes));
  try {
    await pipeline(stream, response);
  } catch (error) {
    // A caller that disconnects during the download is not a server fault.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
