import { expect, it } from 'vitest';
import { loadProductionConfig } from '../src/config.js';

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://pacewell@localhost/pacewell',
  PUBLIC_URL: 'https://api.example.org',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'no-reply@example.org',
  HYPERSWITCH_URL: 'https://payments.example.org',
  HYPERSWITCH_API_KEY: 'api-key',
  HYPERSWITCH_WEBHOOK_SECRET: 'webhook-secret',
  FILE_STORE_DIRECTORY: '/var/lib/pacewell/files',
};

it.each(Object.keys(REQUIRED_ENVIRONMENT))('names %s when the environment is empty', (name) => {
  expect(() => loadProductionConfig({})).toThrow(name);
});

it('leaves the optional gateways undefined', () => {
  const { kannel, asterisk, gorush } = loadProductionConfig(REQUIRED_ENVIRONMENT);

  expect([kannel, asterisk, gorush]).toEqual([undefined, undefined, undefined]);
});

it('names the missing variable of a partly configured gateway', () => {
  const environment = { ...REQUIRED_ENVIRONMENT, GORUSH_URL: 'https://push.example.org' };

  expect(() => loadProductionConfig(environment)).toThrow('GORUSH_IOS_BUNDLE_ID');
});

it.each([
  ['FILE_STORE_DIRECTORY', 'files'],
  ['FILE_STORE_DIRECTORY', '~/files'],
  ['MAIL_FROM', 'Capital Speed Assist'],
  ['PUBLIC_URL', 'https://api.example.org/?source=email'],
  ['LISTEN_ADDRESS', '0.0.0.0:4000'],
])('refuses %s=%s', (name, value) => {
  expect(() => loadProductionConfig({ ...REQUIRED_ENVIRONMENT, [name]: value })).toThrow(name);
});

it("keeps a URL's path without its trailing slash", () => {
  const environment = { ...REQUIRED_ENVIRONMENT, HYPERSWITCH_URL: 'https://example.org/api/' };

  expect(loadProductionConfig(environment).hyperswitch.url).toBe('https://example.org/api');
});
