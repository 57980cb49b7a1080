import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import multer from 'multer';
import { HttpError, UnprocessableError, ValidationError } from './errors.js';

/** The codes of `createMultipartMiddleware`, for the `errors` of a route that uses it. */
export const MULTIPART_ERRORS = {
  413: ['FILE_TOO_LARGE'],
  422: ['FILE_EMPTY', 'TOO_MANY_FILES'],
};

const TEXT_FIELD_LIMITS = { fields: 20, fieldSize: 10 * 1024, fieldNestingDepth: 0 };

export class FileTooLargeError extends HttpError {
  constructor(maxBytes) {
    super(413, 'FILE_TOO_LARGE', `upload exceeds maxBytes=${maxBytes}`, { maxBytes });
  }
}

function convertParserError(error, { fieldName, maxFileCount, maxBytes }) {
  const isFileSystemError = error.syscall !== undefined;
  if (isFileSystemError) return error;

  switch (error.code) {
    case 'LIMIT_FILE_SIZE':
      return new FileTooLargeError(maxBytes);
    case 'LIMIT_FILE_COUNT':
      return new UnprocessableError('TOO_MANY_FILES', `file count exceeds ${maxFileCount}`);
    case 'LIMIT_UNEXPECTED_FILE':
      return new ValidationError({ [fieldName]: 'must be the field name of every file' });
    default:
      return new HttpError(400, 'MALFORMED_REQUEST', 'multipart body is malformed or incomplete');
  }
}

function validateFiles(files, { fieldName, maxBytes }) {
  if (files.length === 0) throw new ValidationError({ [fieldName]: 'is required' });
  if (files.some((file) => file.size === 0)) {
    throw new UnprocessableError('FILE_EMPTY', `${fieldName} has 0 bytes`);
  }
  const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
  if (totalBytes > maxBytes) throw new FileTooLargeError(maxBytes);
}

/**
 * Parses multipart/form-data for a route's `bodyParser`. Text fields go to `request.body`.
 * `request.files` gets at least one non-empty `{ path, size, destination }`, where `destination`
 * is a private temporary directory that is deleted when the response ends or the caller
 * disconnects.
 *
 * @param {object} options
 * @param {number} options.maxBytes The limit on the total size of the files.
 * @param {string} [options.fieldName]
 * @param {number} [options.maxFileCount]
 */
export function createMultipartMiddleware({ maxBytes, fieldName = 'file', maxFileCount = 1 }) {
  const limits = { ...TEXT_FIELD_LIMITS, fileSize: maxBytes, files: maxFileCount };

  return async function parseMultipartBody(request, response, next) {
    const directory = await mkdtemp(path.join(tmpdir(), 'pacewell-upload-'));
    const upload = multer({ dest: directory, limits, defParamCharset: 'utf8' });
    finished(response, () => {
      rm(directory, { recursive: true, force: true, maxRetries: 3 }).catch(next);
    });

    try {
      await promisify(upload.array(fieldName))(request, response);
    } catch (error) {
      throw convertParserError(error, { fieldName, maxFileCount, maxBytes });
    }
    validateFiles(request.files ?? [], { fieldName, maxBytes });
    next();
  };
}

/**
 * Streams a temporary file into the file store.
 * @param {{ path: string, size: number }} file
 */
export async function storeTemporaryFile(fileStore, storageKey, file, contentType) {
  const fileHandle = await open(file.path);
  const stream = fileHandle.createReadStream();
  try {
    await fileStore.putStream(storageKey, stream, { contentType, sizeBytes: file.size });
  } finally {
    stream.destroy();
  }
}
