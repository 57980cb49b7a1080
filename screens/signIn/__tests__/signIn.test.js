import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createTestAdapters } from '../../../test/adapters/testAdapters';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

const EMAIL = 'ana@example.com';

function renderSignedOut(routeName, params) {
  return renderApp({ routeName, params, adapters: createTestAdapters({ isSignedIn: false }) });
}

async function submitEmail(email) {
  await renderSignedOut();
  await pressButton('Continue with email');
  await fillField('Email address', email);
  await pressButton('Email me a code');
}

async function submitCode(code) {
  const adapters = await renderSignedOut(ROUTES.SIGN_IN_CODE, { email: EMAIL });
  await fillField('6-digit code', code);
  return adapters;
}

afterEach(() => jest.useRealTimers());

it('requests a code for the trimmed, lower-case address', async () => {
  await submitEmail('Ana@Example.com ');

  await screen.findByText('Check your email');
  expect(fakeApi.listRequests('POST', '/auth/start')).toMatchObject([{ body: { email: EMAIL } }]);
});

it('explains an incomplete email address', async () => {
  await submitEmail('ana@');

  expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
});

it('says how long to wait when rate-limited', async () => {
  fakeApi.setResponse(
    'POST',
    '/auth/start',
    createProblemResponse(429, 'RATE_LIMITED', { retryAfterSeconds: 610 }),
  );

  await submitEmail(EMAIL);

  expect(await screen.findByText('Too many tries. Try again in 11 minutes.')).toBeOnTheScreen();
});

it('submits a code pasted with spaces as its six digits', async () => {
  await submitCode(' 012 345 ');

  await screen.findByText('Balance due');
  expect(fakeApi.listRequests('POST', '/auth/verify')).toMatchObject([
    { body: { code: '012345' } },
  ]);
});

it('stores the session after signing in', async () => {
  const { sessionStore } = await submitCode('123456');

  await screen.findByText('Balance due');
  expect(await sessionStore.loadSession()).toMatchObject({ token: 'fake-session-token' });
});

it.each([
  ['CODE_INCORRECT', "That code isn't right. 3 attempts left."],
  ['CODE_EXPIRED', 'That code no longer works. Send a new one.'],
])('explains %s', async (code, expectedMessage) => {
  fakeApi.setResponse(
    'POST',
    '/auth/verify',
    createProblemResponse(422, code, { remainingAttemptCount: 3 }),
  );

  await submitCode('123456');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the typed code after a server error', async () => {
  fakeApi.setFaultMode('500');

  await submitCode('123456');

  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

it('sends a new code once the resend delay has passed', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  await renderSignedOut(ROUTES.SIGN_IN_CODE, { email: EMAIL });

  jest.setSystemTime(Date.now() + 30_000);
  await pressButton('Send a new code');

  expect(await screen.findByText('We sent a new code')).toBeOnTheScreen();
});

it('offers the support number to someone who cannot sign in', async () => {
  await renderSignedOut(ROUTES.SIGN_IN_EMAIL);

  await pressButton("Can't sign in?");

  expect(await screen.findByRole('button', { name: 'Call (703) 555-0100' })).toBeOnTheScreen();
});
