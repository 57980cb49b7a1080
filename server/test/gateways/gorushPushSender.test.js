import { expect, it } from 'vitest';
import { createGorushPushSender } from '../../src/gateways/gorushPushSender.js';
import { startStubHttpServer } from '../support/stubHttpServer.js';

const APP_DATA = { notificationId: 'notification-1', deepLink: 'pacewell://documents' };
const PUSH = {
  token: 'device-token',
  platform: 'ios',
  title: 'Document approved',
  text: 'Open Pacewell.',
  channelId: 'account',
  ...APP_DATA,
};

function createReply(error) {
  const logs = error ? [{ type: 'failed-push', error }] : [];
  return { body: { counts: 1, success: 'ok', logs } };
}

async function startGorush(reply, options) {
  const { url, requests } = await startStubHttpServer(reply);
  const sender = createGorushPushSender({ url, iosBundleId: 'app.pacewell.driver', ...options });
  return { sender, requests };
}

it('sends an iOS alert with the bundle id as its topic', async () => {
  const { sender, requests } = await startGorush(createReply());

  await sender.sendPush(PUSH);

  expect(requests).toMatchObject([{ method: 'POST', path: '/api/push' }]);
  expect(requests[0].body.notifications).toEqual([
    {
      platform: 1,
      tokens: ['device-token'],
      notif_id: 'notification-1',
      topic: 'app.pacewell.driver',
      push_type: 'alert',
      title: PUSH.title,
      message: PUSH.text,
      sound: 'default',
      data: { body: APP_DATA },
    },
  ]);
});

it('sends an Android data message without a topic', async () => {
  const { sender, requests } = await startGorush(createReply());

  await sender.sendPush({ ...PUSH, platform: 'android' });

  expect(requests[0].body.notifications).toEqual([
    {
      platform: 2,
      tokens: ['device-token'],
      notif_id: 'notification-1',
      priority: 'high',
      data: {
        title: PUSH.title,
        message: PUSH.text,
        channelId: 'account',
        body: JSON.stringify(APP_DATA),
      },
    },
  ]);
});

it.each([
  ['secret', 'Bearer secret'],
  [undefined, undefined],
])('with token=%s sends Authorization=%s', async (token, expectedHeader) => {
  const { sender, requests } = await startGorush(createReply(), { token });

  await sender.sendPush(PUSH);

  expect(requests[0].headers.authorization).toBe(expectedHeader);
});

it.each([
  [undefined, false],
  ['Unregistered', true],
  ['NotRegistered', true],
  ['Requested entity was not found.', true],
])('maps error=%s to isTokenInvalid=%s', async (error, isTokenInvalid) => {
  const { sender } = await startGorush(createReply(error));

  expect(await sender.sendPush(PUSH)).toEqual({ isTokenInvalid });
});

it('rejects on another delivery error in a 200 reply', async () => {
  const { sender } = await startGorush(createReply('ExpiredProviderToken'));

  await expect(sender.sendPush(PUSH)).rejects.toThrow('ExpiredProviderToken');
});

it('rejects on an error status', async () => {
  const { sender } = await startGorush({ status: 503 });

  await expect(sender.sendPush(PUSH)).rejects.toThrow('status=503');
});
