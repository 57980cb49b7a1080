import { Blob } from 'node:buffer';
import nodeAxios from 'axios/dist/node/axios.cjs';
import { readFileBytes } from './adapters/documentFiles';

const BOUNDARY = 'pacewell-test-boundary';
const sendOverHttp = nodeAxios.getAdapter('http');

/** Encodes React Native's FormData as the phone does, reading the file of each `uri` part. */
async function encodeFormData(formData) {
  const chunks = formData
    .getParts()
    .flatMap(({ headers, uri, string }) => [
      `--${BOUNDARY}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      uri ? readFileBytes(uri) : string,
      '\r\n',
    ]);
  return Buffer.from(await new Blob([...chunks, `--${BOUNDARY}--\r\n`]).arrayBuffer());
}

/** Jest has no XMLHttpRequest, so axios sends real requests through Node's HTTP client. */
export async function sendNodeRequest(request) {
  if (!(request.data instanceof FormData)) return sendOverHttp({ ...request, proxy: false });
  request.headers.setContentType(`multipart/form-data; boundary=${BOUNDARY}`, true);
  return sendOverHttp({ ...request, proxy: false, data: await encodeFormData(request.data) });
}
