import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/**
 * Starts a loopback server for the current test. It records each request and sends `replies` in
 * order, repeating the last. A JSON request body is parsed, and any other is text.
 *
 * @param {...{ status?: number, body?: object | string }} replies
 */
export async function startStubHttpServer(...replies) {
  const requests = [];
  const app = express().use(express.json(), express.text({ type: '*/*' }));
  app.use(({ method, path, query, headers, body }, response) => {
    const reply = replies[requests.length] ?? replies.at(-1);
    requests.push({ method, path, query, headers, body });
    response.status(reply.status ?? 200).send(reply.body);
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
