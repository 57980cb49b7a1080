import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDirectoryFileStore, createS3FileStore } from '../../src/gateways/fileStore.js';
import { startS3TestServer } from './s3TestServer.js';

const S3_CONFIG = {
  bucket: 'pacewell',
  region: 'us-east-1',
  accessKeyId: 'test-key',
  secretAccessKey: 'test-secret',
};
const KEY = 'clients/first/document.pdf';
const CONTENT = '0123456789';
const METADATA = { contentType: 'application/pdf', sizeBytes: CONTENT.length };
const MISSING_FILE_PATTERN = /ENOENT|NoSuchKey/;

async function openDirectoryStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pacewell-store-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return createDirectoryFileStore(directory);
}

async function openS3Store() {
  const { endpoint, close } = await startS3TestServer(S3_CONFIG);
  onTestFinished(close);
  return createS3FileStore({ ...S3_CONFIG, endpoint });
}

describe.each([
  ['directory', openDirectoryStore],
  ['S3', openS3Store],
])('%s store', (storeName, openStore) => {
  async function openStoreWithFile() {
    const store = await openStore();
    await store.putBuffer(KEY, Buffer.from(CONTENT), METADATA);
    return store;
  }

  it('reads a stored buffer', async () => {
    const store = await openStoreWithFile();

    expect(await text(await store.getStream(KEY))).toBe(CONTENT);
  });

  it('reads a stored stream', async () => {
    const store = await openStore();

    await store.putStream(KEY, Readable.from(Buffer.from(CONTENT)), METADATA);

    expect(await text(await store.getStream(KEY))).toBe(CONTENT);
  });

  it('reads an inclusive byte range', async () => {
    const store = await openStoreWithFile();

    expect(await text(await store.getStream(KEY, { start: 2, end: 5 }))).toBe('2345');
  });

  it('rejects a read of a deleted file', async () => {
    const store = await openStoreWithFile();

    await store.deleteFile(KEY);

    expect(await store.getStream(KEY).catch(String)).toMatch(MISSING_FILE_PATTERN);
  });

  it('deletes the files under a prefix', async () => {
    const store = await openStoreWithFile();

    await store.deleteFilesByPrefix('clients/first');

    expect(await store.getStream(KEY).catch(String)).toMatch(MISSING_FILE_PATTERN);
  });

  it('keeps the files outside a deleted prefix', async () => {
    const store = await openStoreWithFile();

    await store.deleteFilesByPrefix('clients/second');

    expect(await text(await store.getStream(KEY))).toBe(CONTENT);
  });
});
