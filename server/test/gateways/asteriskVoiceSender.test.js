import { expect, it } from 'vitest';
import { createAsteriskVoiceSender } from '../../src/gateways/asteriskVoiceSender.js';
import { startStubHttpServer } from '../support/stubHttpServer.js';

async function callStub(reply) {
  const { url, requests } = await startStubHttpServer(reply);
  const sender = createAsteriskVoiceSender({
    url,
    username: 'pacewell',
    password: 'secret',
    endpointTemplate: 'PJSIP/{number}@trunk',
    context: 'pacewell-reminder',
    callerId: '+17035550100',
  });
  await sender.startCall({ to: '+17035550142', text: 'This is Safe Roads.' });
  return requests[0];
}

it('originates a channel into the dialplan with the text as a variable', async () => {
  expect(await callStub({ body: { state: 'Down' } })).toMatchObject({
    method: 'POST',
    path: expect.stringMatching(/^\/ari\/channels\/[\da-f-]{36}$/),
    headers: { authorization: `Basic ${btoa('pacewell:secret')}` },
    query: {
      endpoint: 'PJSIP/+17035550142@trunk',
      context: 'pacewell-reminder',
      extension: 's',
      priority: '1',
      callerId: '+17035550100',
      timeout: '45',
      formats: 'ulaw',
    },
    body: { variables: { REMINDER_TEXT: 'This is Safe Roads.' } },
  });
});

it.each([
  [400, 'PermanentDeliveryError'],
  [401, 'PermanentDeliveryError'],
  [500, 'Error'],
])('rejects status %i with %s', async (status, name) => {
  await expect(callStub({ status })).rejects.toMatchObject({ name });
});
