import { isAbsolute } from 'node:path';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';

const requiredText = z.string({ error: 'is required' });
// The output has no trailing slash, so callers append a path to it.
const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be set to an http:// or https:// URL' })
  .regex(/^[^?#]*$/, 'must have no query or fragment')
  .transform((url) => url.replace(/\/+$/, ''));

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be set to a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
});

const serverSchema = databaseSchema.extend({
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: baseUrl,
  SECRET_KEY: requiredText.min(32, 'must have at least 32 characters'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(5),
});

const requiredGatewaySchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp:// or smtps:// URL' }),
  MAIL_FROM: requiredText.includes('@', 'must contain an email address'),
  HYPERSWITCH_URL: baseUrl,
  HYPERSWITCH_API_KEY: requiredText,
  HYPERSWITCH_WEBHOOK_SECRET: requiredText,
});

const directoryStoreShape = {
  // A relative path would resolve inside the release directory, which an upgrade replaces.
  FILE_STORE_DIRECTORY: z
    .string({ error: 'is required unless S3_BUCKET is set' })
    .refine(isAbsolute, 'must be an absolute path'),
};

// Setting any variable of a group enables the group and makes its other variables required.
const OPTIONAL_GATEWAY_SHAPES = [
  {
    S3_BUCKET: requiredText,
    S3_REGION: requiredText,
    S3_ENDPOINT: baseUrl.optional(),
    S3_ACCESS_KEY_ID: requiredText,
    S3_SECRET_ACCESS_KEY: requiredText,
  },
  {
    KANNEL_URL: baseUrl,
    KANNEL_USERNAME: requiredText,
    KANNEL_PASSWORD: requiredText,
    KANNEL_FROM: requiredText,
    KANNEL_CALLBACK_SECRET: requiredText,
  },
  {
    ASTERISK_URL: baseUrl,
    ASTERISK_USERNAME: requiredText,
    ASTERISK_PASSWORD: requiredText,
    ASTERISK_ENDPOINT_TEMPLATE: requiredText.includes('{number}', 'must contain {number}'),
    ASTERISK_CONTEXT: requiredText,
    ASTERISK_CALLER_ID: requiredText,
  },
  {
    GORUSH_URL: baseUrl,
    GORUSH_TOKEN: requiredText.optional(),
    GORUSH_IOS_BUNDLE_ID: requiredText,
  },
];

export class ConfigError extends Error {}

/** Returns the process environment, completed from server/.env, without empty variables. */
export function readEnvironment() {
  dotenv.config({ path: fileURLToPath(new URL('../.env', import.meta.url)), quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

function parseEnvironment(schema, environment) {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path[0]} ${issue.message}`);
  throw new ConfigError(`Invalid configuration:\n${lines.join('\n')}`);
}

/** The settings of commands that use only the database. */
export function loadDatabaseConfig(environment = readEnvironment()) {
  const variables = parseEnvironment(databaseSchema, environment);
  return { url: variables.DATABASE_URL, poolSize: variables.DATABASE_POOL_SIZE };
}

/** Every setting except those of the gateways. */
export function loadServerConfig(environment = readEnvironment()) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    database: loadDatabaseConfig(environment),
    listenAddress: variables.LISTEN_ADDRESS,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    secretKey: variables.SECRET_KEY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    workerConcurrency: variables.WORKER_CONCURRENCY,
  };
}

function buildProductionSchema(environment) {
  const enabledShapes = OPTIONAL_GATEWAY_SHAPES.filter((shape) =>
    Object.keys(shape).some((name) => name in environment),
  );
  return z.object({
    ...serverSchema.shape,
    ...requiredGatewaySchema.shape,
    ...(environment.S3_BUCKET ? {} : directoryStoreShape),
    ...Object.assign({}, ...enabledShapes),
  });
}

/**
 * The production settings. An optional gateway that is not configured is undefined.
 * @throws {ConfigError} Names every missing or invalid variable.
 */
export function loadProductionConfig(environment = readEnvironment()) {
  const variables = parseEnvironment(buildProductionSchema(environment), environment);
  return {
    ...loadServerConfig(environment),
    smtp: { url: variables.SMTP_URL, from: variables.MAIL_FROM },
    hyperswitch: {
      url: variables.HYPERSWITCH_URL,
      apiKey: variables.HYPERSWITCH_API_KEY,
      webhookSecret: variables.HYPERSWITCH_WEBHOOK_SECRET,
    },
    fileStoreDirectory: variables.FILE_STORE_DIRECTORY,
    s3: variables.S3_BUCKET && {
      bucket: variables.S3_BUCKET,
      region: variables.S3_REGION,
      endpoint: variables.S3_ENDPOINT,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    },
    kannel: variables.KANNEL_URL && {
      url: variables.KANNEL_URL,
      username: variables.KANNEL_USERNAME,
      password: variables.KANNEL_PASSWORD,
      from: variables.KANNEL_FROM,
      callbackSecret: variables.KANNEL_CALLBACK_SECRET,
    },
    asterisk: variables.ASTERISK_URL && {
      url: variables.ASTERISK_URL,
      username: variables.ASTERISK_USERNAME,
      password: variables.ASTERISK_PASSWORD,
      endpointTemplate: variables.ASTERISK_ENDPOINT_TEMPLATE,
      context: variables.ASTERISK_CONTEXT,
      callerId: variables.ASTERISK_CALLER_ID,
    },
    gorush: variables.GORUSH_URL && {
      url: variables.GORUSH_URL,
      token: variables.GORUSH_TOKEN,
      iosBundleId: variables.GORUSH_IOS_BUNDLE_ID,
    },
  };
}
