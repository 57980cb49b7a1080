import { open } from 'node:fs/promises';
import path from 'node:path';
import { GetObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { S3Driver } from 'flydrive/drivers/s3';

const S3_CONNECTION_TIMEOUT_MS = 10_000;
const S3_IDLE_TIMEOUT_MS = 45_000;

/** Every file of a client is stored under this prefix, so that one call deletes them all. */
export function getClientKeyPrefix(clientId) {
  return `clients/${clientId}`;
}

/**
 * flydrive cannot read part of a file, so each store supplies its own `getStream`.
 *
 * @param {(key: string, range?: { start: number, end: number }) => Promise<object>} getStream
 *   Resolves to a readable stream, and rejects for a missing file. `range.end` is inclusive.
 */
function createFileStore(driver, getStream) {
  const disk = new Disk(driver);
  return {
    putBuffer: (key, buffer, { contentType }) => disk.put(key, buffer, { contentType }),
    putStream: (key, stream, { contentType, sizeBytes }) =>
      disk.putStream(key, stream, { contentType, contentLength: sizeBytes }),
    getStream,
    deleteFile: (key) => disk.delete(key),
    deleteFilesByPrefix: (keyPrefix) => disk.deleteAll(keyPrefix),
  };
}

export function createDirectoryFileStore(directory) {
  async function getStream(key, range) {
    const fileHandle = await open(path.join(directory, key));
    return fileHandle.createReadStream(range);
  }

  return createFileStore(new FSDriver({ location: directory, visibility: 'private' }), getStream);
}

export function createS3FileStore({ bucket, region, endpoint, accessKeyId, secretAccessKey }) {
  const client = new S3Client({
    region,
    endpoint,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // The default encodes streams as aws-chunked, which some S3-compatible stores refuse.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: S3_CONNECTION_TIMEOUT_MS,
      socketTimeout: S3_IDLE_TIMEOUT_MS,
      // Each playing video holds a socket, so the default pool of 50 would block document uploads.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  async function getStream(key, range) {
    const rangeHeader = range && `bytes=${range.start}-${range.end}`;
    const command = new GetObjectCommand({ Bucket: bucket, Key: key, Range: rangeHeader });
    return (await client.send(command)).Body;
  }

  const driver = new S3Driver({ client, bucket, supportsACL: false, visibility: 'private' });
  return createFileStore(driver, getStream);
}
