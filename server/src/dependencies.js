import { createDatabase } from './db/database.js';
import { createAsteriskVoiceSender } from './gateways/asteriskVoiceSender.js';
import { createDirectoryFileStore, createS3FileStore } from './gateways/fileStore.js';
import { createGorushPushSender } from './gateways/gorushPushSender.js';
import { createHyperswitchProcessor } from './gateways/hyperswitchProcessor.js';
import { createKannelSmsSender } from './gateways/kannelSmsSender.js';
import { createSmtpMailer } from './gateways/smtpMailer.js';
import { createLogger } from './logger.js';

/** @typedef {ReturnType<typeof createProductionDependencies>} Dependencies */

/** `smsSender`, `voiceSender` and `pushSender` are undefined when they are not configured. */
export function createProductionDependencies(config) {
  const logger = createLogger({ level: config.logLevel });
  return {
    config,
    logger,
    database: createDatabase({ ...config.database, logger }),
    paymentProcessor: createHyperswitchProcessor(config.hyperswitch),
    mailer: createSmtpMailer(config.smtp),
    smsSender: config.kannel && createKannelSmsSender(config.kannel),
    voiceSender: config.asterisk && createAsteriskVoiceSender(config.asterisk),
    pushSender: config.gorush && createGorushPushSender(config.gorush),
    fileStore: config.s3
      ? createS3FileStore(config.s3)
      : createDirectoryFileStore(config.fileStoreDirectory),
  };
}
