import { describe, expect, it, vi } from 'vitest';
import { PermanentDeliveryError } from '../../src/gateways/deliveryErrors.js';
import { addDuration } from '../../src/utils/dates.js';
import {
  bookVisit,
  getVisit,
  postVisitAction,
  putReminders,
} from '../appointments/appointmentRequests.js';
import { createSlot } from '../factories/centres.js';
import { setProgramSettings } from '../factories/programSettings.js';
import { requestAnonymously } from '../support/api.js';
import { listNotifications } from '../support/queries.js';
import {
  dependencies,
  listSentMessages,
  retryFailedJobs,
  runDueJobs,
  sentMessages,
  setTime,
} from '../support/testServer.js';

const BOTH_LEADS = [1440, 120];
const ALL_CHANNELS = ['email', 'sms', 'voice'];

async function bookWithReminders(channels, leads, visitValues) {
  const visit = await bookVisit(visitValues);
  await putReminders(visit, channels, leads).expect(200);
  return visit;
}

/** Advances to `minuteCount` before the slot, and resolves to the channels of what that sent. */
async function runJobsBeforeStart(slot, minuteCount) {
  await runDueJobs();
  sentMessages.length = 0;
  setTime(addDuration(slot.startsAt, { minutes: -minuteCount }));
  await runDueJobs();
  return sentMessages.map(({ channel }) => channel).sort();
}

describe('scheduling', () => {
  it('defaults to one email 24 hours before the start', async () => {
    const { slot } = await bookVisit();

    expect(await runJobsBeforeStart(slot, 1441)).toEqual([]);
    expect(await runJobsBeforeStart(slot, 1440)).toEqual(['email']);
    expect(await runJobsBeforeStart(slot, 1)).toEqual([]);
  });

  it('uses only the chosen channels, at each chosen lead', async () => {
    const { slot } = await bookWithReminders(['sms', 'voice'], BOTH_LEADS);

    expect(await runJobsBeforeStart(slot, 1440)).toEqual(['sms', 'voice']);
    expect(await runJobsBeforeStart(slot, 121)).toEqual([]);
    expect(await runJobsBeforeStart(slot, 120)).toEqual(['sms', 'voice']);
  });

  it('sends nothing after a cancellation 48 hours ahead', async () => {
    const visit = await bookWithReminders(ALL_CHANNELS, BOTH_LEADS);
    setTime(addDuration(visit.slot.startsAt, { hours: -48 }));

    await postVisitAction(visit, 'cancel');

    expect(await runJobsBeforeStart(visit.slot, 1)).toEqual([]);
  });

  it('sends only the 2-hour reminder for a booking 5 hours ahead', async () => {
    const startsAt = addDuration(new Date(), { hours: 5 });
    await bookWithReminders(['sms'], BOTH_LEADS, { startsAt });

    setTime(addDuration(startsAt, { hours: -2 }));
    await runDueJobs();

    expect(listSentMessages('sms')).toHaveLength(1);
  });

  it('follows a reschedule', async () => {
    const visit = await bookVisit();
    const laterSlot = await createSlot({ startsAt: addDuration(new Date(), { days: 9 }) });

    await postVisitAction(visit, 'reschedule', { slotId: laterSlot.id });

    expect(await runJobsBeforeStart(visit.slot, 1)).toEqual([]);
    expect(await runJobsBeforeStart(laterSlot, 1440)).toEqual(['email']);
  });

  it('does not repeat a sent reminder when the settings are saved again', async () => {
    const visit = await bookWithReminders(['sms']);
    await runJobsBeforeStart(visit.slot, 1440);

    await putReminders(visit, ['sms']);
    await runDueJobs();

    expect(listSentMessages('sms')).toHaveLength(1);
  });

  it('sends nothing when the worker resumes at the start', async () => {
    const { slot } = await bookWithReminders(ALL_CHANNELS, BOTH_LEADS);

    expect(await runJobsBeforeStart(slot, 0)).toEqual([]);
  });

  it('sends only the email to a prospect without a phone number', async () => {
    const { slot } = await bookWithReminders(ALL_CHANNELS, [120], {
      clientValues: { state: 'prospect' },
    });

    expect(await runJobsBeforeStart(slot, 120)).toEqual(['email']);
  });
});

describe('settings', () => {
  it('refuses a channel without a gateway', async () => {
    dependencies.voiceSender = undefined;

    const response = await putReminders(await bookVisit(), ['voice']);

    expect(response.body.code).toBe('REMINDER_CHANNEL_UNAVAILABLE');
  });

  it.each([
    [['fax'], [120]],
    [['email'], [60]],
    [['email'], []],
  ])('refuses channels %j with leads %j', async (channels, leads) => {
    const response = await putReminders(await bookVisit(), channels, leads);

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });
});

describe('content', () => {
  it('states daylight time in a text sent the day before it starts', async () => {
    await bookWithReminders(['sms'], [1440], { startsAt: '2027-03-14T14:00:00Z' });

    setTime('2027-03-13T14:00:00Z');
    await runDueJobs();

    expect(listSentMessages('sms')).toMatchObject([
      { to: '+17035550142', text: expect.stringContaining('Sun, Mar 14 at 10:00 AM EDT') },
    ]);
  });

  it('names the program first and ends with a callback number in a call', async () => {
    await setProgramSettings({ name: 'Safe Roads' });
    const { slot } = await bookWithReminders(['voice']);

    await runJobsBeforeStart(slot, 1440);

    expect(sentMessages[0].text).toBe(
      'This is Safe Roads. You have an appointment on Saturday, January 16 at 10:00 AM Eastern Standard Time, at Ballston. If you have a question, call 7 0 3, 5 5 5, 0 1 1 1.',
    );
  });
});

describe('gateway failures', () => {
  it('retries only the channel that failed', async () => {
    const { slot } = await bookWithReminders(ALL_CHANNELS);
    vi.spyOn(dependencies.smsSender, 'sendSms').mockRejectedValueOnce(new Error('status=503'));

    const firstChannels = await runJobsBeforeStart(slot, 1440);
    await retryFailedJobs();

    expect(firstChannels).toEqual(['email', 'voice']);
    expect(sentMessages.slice(firstChannels.length)).toMatchObject([{ channel: 'sms' }]);
  });

  it('does not retry a permanent failure', async () => {
    const { slot } = await bookWithReminders(['sms']);
    const sendSms = vi.spyOn(dependencies.smsSender, 'sendSms');
    sendSms.mockRejectedValue(new PermanentDeliveryError('status=403'));

    await runJobsBeforeStart(slot, 1440);
    await retryFailedJobs();

    expect(sendSms).toHaveBeenCalledOnce();
  });
});

describe('replies to a text', () => {
  function sendReply(text, overrides) {
    const secret = dependencies.config.kannel.callbackSecret;
    return requestAnonymously()
      .get('/webhooks/kannel')
      .query({ secret, from: '+17035550142', text, ...overrides });
  }

  it.each([
    ['STOP', true],
    ['quit', true],
    ['End.', true],
    ['REVOKE', true],
    [' opt out ', true],
    ['Cancel', true],
    ['UNSUBSCRIBE', true],
    ['please stop texting me', true],
    ['See you at the end of the day', false],
    ['', false],
  ])('treats %j as isSmsStopped=%s', async (text, expected) => {
    const visit = await bookVisit();

    await sendReply(text).expect(200);

    expect((await getVisit(visit)).isSmsStopped).toBe(expected);
  });

  it.each(['+17035550142', '17035550142', ' 17035550142'])(
    'stops only texts after STOP from %j',
    async (from) => {
      const { slot } = await bookWithReminders(ALL_CHANNELS);

      await sendReply('STOP', { from });

      expect(await runJobsBeforeStart(slot, 1440)).toEqual(['email', 'voice']);
    },
  );

  it('resumes texts after START', async () => {
    const { slot } = await bookWithReminders(['sms']);
    await sendReply('STOP');

    await sendReply('start');

    expect(await runJobsBeforeStart(slot, 1440)).toEqual(['sms']);
  });

  it('says once that CANCEL did not cancel the appointment', async () => {
    const { client } = await bookVisit();

    await sendReply('CANCEL');
    await sendReply('CANCEL');

    expect((await listNotifications(client)).slice(1)).toMatchObject([
      { body: expect.stringContaining("doesn't cancel any appointment") },
    ]);
  });

  it('refuses an incorrect secret', async () => {
    const visit = await bookVisit();

    await sendReply('STOP', { secret: 'wrong' }).expect(401);

    expect((await getVisit(visit)).isSmsStopped).toBe(false);
  });
});
