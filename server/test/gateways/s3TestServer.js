import { once } from 'node:events';
import express from 'express';

function sendError(response, status, code) {
  response.status(status).type('xml').send(`<Error><Code>${code}</Code></Error>`);
}

/** An in-memory, path-style bucket with the S3 operations that the file store uses. */
export async function startS3TestServer({ bucket, accessKeyId }) {
  const objects = new Map();
  const router = express.Router();
  const getKey = (request) => request.params.key.join('/');

  router.use(express.raw({ type: () => true }), (request, response, next) => {
    if (request.get('Authorization')?.includes(`Credential=${accessKeyId}/`)) next();
    else sendError(response, 403, 'InvalidAccessKeyId');
  });
  router.get('/', (request, response) => {
    const contents = [...objects.keys()]
      .filter((key) => key.startsWith(request.query.prefix))
      .map((key) => `<Contents><Key>${key}</Key></Contents>`);
    response.type('xml').send(`<ListBucketResult>${contents.join('')}</ListBucketResult>`);
  });
  router.post('/', (request, response) => {
    for (const [, key] of String(request.body).matchAll(/<Key>(.+?)<\/Key>/g)) objects.delete(key);
    response.type('xml').send('<DeleteResult></DeleteResult>');
  });
  router.put('/*key', (request, response) => {
    if (!request.get('Content-Length')) return sendError(response, 411, 'MissingContentLength');
    objects.set(getKey(request), request.body);
    return response.end();
  });
  router.get('/*key', (request, response) => {
    const content = objects.get(getKey(request));
    if (!content) return sendError(response, 404, 'NoSuchKey');
    const range = request.range(content.length)?.[0];
    if (!range) return response.send(content);
    return response.status(206).send(content.subarray(range.start, range.end + 1));
  });
  router.delete('/*key', (request, response) => {
    objects.delete(getKey(request));
    response.status(204).end();
  });

  const server = express().use(`/${bucket}`, router).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { endpoint: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
