import { expect, it } from 'vitest';
import { createKannelSmsSender } from '../../src/gateways/kannelSmsSender.js';
import { startStubHttpServer } from '../support/stubHttpServer.js';

async function sendToStub(text, reply = { status: 202, body: '0: Accepted for delivery' }) {
  const { url, requests } = await startStubHttpServer(reply);
  const sender = createKannelSmsSender({
    url,
    username: 'pacewell',
    password: 'secret',
    from: '+17035550100',
  });
  await sender.sendSms({ to: '+17035550142', text });
  return requests[0];
}

it('posts the text with the credentials and numbers in headers', async () => {
  expect(await sendToStub('Your visit is at 10:00 AM')).toMatchObject({
    method: 'POST',
    path: '/cgi-bin/sendsms',
    headers: {
      'content-type': 'text/plain; charset=UTF-8',
      'x-kannel-username': 'pacewell',
      'x-kannel-password': 'secret',
      'x-kannel-from': '+17035550100',
      'x-kannel-to': '+17035550142',
    },
    body: 'Your visit is at 10:00 AM',
  });
});

it.each([
  ["Tyson's Corner, (703) 555-0111", '0'],
  ['Tyson’s Corner', '2'],
  ['10:00\u202FAM', '2'],
])('sends %j with coding %s', async (text, expectedCoding) => {
  expect((await sendToStub(text)).headers['x-kannel-coding']).toBe(expectedCoding);
});

it.each([
  [400, 'PermanentDeliveryError'],
  [403, 'PermanentDeliveryError'],
  [503, 'Error'],
])('rejects status %i with %s', async (status, name) => {
  await expect(sendToStub('Hello', { status })).rejects.toMatchObject({ name });
});
