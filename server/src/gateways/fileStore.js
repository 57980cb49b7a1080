import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { S3Driver } from 'flydrive/drivers/s3';

/** Every file of a client is stored under this prefix, so that one call deletes them all. */
export function getClientKeyPrefix(clientId) {
  return `clients/${clientId}`;
}

function createFileStore(driver) {
  const disk = new Disk(driver);
  return {
    putBuffer: (key, buffer, { contentType }) => disk.put(key, buffer, { contentType }),
    putStream: (key, stream, { contentType, sizeBytes }) =>
      disk.putStream(key, stream, { contentType, contentLength: sizeBytes }),
    getStream: (key) => disk.getStream(key),
    deleteFile: (key) => disk.delete(key),
    deleteFilesByPrefix: (keyPrefix) => disk.deleteAll(keyPrefix),
  };
}

export function createDirectoryFileStore(directory) {
  return createFileStore(new FSDriver({ location: directory, visibility: 'private' }));
}

export function createS3FileStore({ bucket, region, endpoint, accessKeyId, secretAccessKey }) {
  return createFileStore(
    new S3Driver({
      bucket,
      region,
      endpoint,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      supportsACL: false,
      visibility: 'private',
    }),
  );
}
