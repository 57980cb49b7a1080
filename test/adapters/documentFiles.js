import { randomUUID } from 'node:crypto';
import { createFileName } from '../../utils/documents';

const bytesByUri = new Map();

/** Puts a file in the fake phone's cache, and returns it as a picker does. */
export function createAsset(content, name) {
  const uri = `file:///cache/${randomUUID()}`;
  bytesByUri.set(uri, Buffer.from(content));
  return { uri, name };
}

export function readFileBytes(uri) {
  return bytesByUri.get(uri);
}

/** The content of each file in a request that the fake API recorded. */
export function listUploadedContents(request) {
  return request.files.map((file) => file.buffer.toString());
}

/** Re-encoding a file with the content `photo` gives one with the content `jpeg(photo)`. */
export function createFakeDocumentFiles() {
  return {
    requestCameraPermission: jest.fn(async () => true),
    takePhoto: jest.fn(async () => [createAsset('camera photo')]),
    pickPhotos: jest.fn(async () => [createAsset('library photo')]),
    pickFile: jest.fn(async () => [createAsset('%PDF-1.7', 'policy.pdf')]),
    getPendingPhotos: jest.fn(async () => []),
    convertToJpeg: jest.fn(async (uri) => createAsset(`jpeg(${readFileBytes(uri)})`).uri),
    async readFileInfo(uri) {
      const bytes = readFileBytes(uri);
      return { sizeBytes: bytes.length, headerBytes: bytes.subarray(0, 16) };
    },
    createUploadPart: async ({ uri, mimeType }) => ({
      uri,
      name: createFileName('document', mimeType),
      type: mimeType,
    }),
  };
}
