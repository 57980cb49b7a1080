import { PDF_MIME_TYPE } from './documents';

const PDF_SIGNATURE = '%PDF-';

/** @typedef {{ uri: string, name?: string, mimeType: string, sizeBytes: number }} PreparedFile */

/** A failure on the phone, with the `code` and `problem` that `getErrorMessage` reads. */
export class DocumentFileError extends Error {
  constructor(code, { cause, ...problem } = {}) {
    super(`document file is unusable: code=${code}`, { cause });
    this.name = 'DocumentFileError';
    this.code = code;
    this.problem = problem;
  }
}

/** Returns a rejection handler that rethrows its cause as a DocumentFileError. */
export function createErrorConverter(code) {
  return (cause) => {
    throw new DocumentFileError(code, { cause });
  };
}

// A picker's `mimeType` can be absent or wrong, so the type comes from the file's bytes.
async function prepareFile(documentFiles, { uri, name }) {
  const { sizeBytes, headerBytes } = await documentFiles
    .readFileInfo(uri)
    .catch(createErrorConverter('PICKER_FAILED'));
  if (sizeBytes === 0) throw new DocumentFileError('FILE_EMPTY');
  if (String.fromCharCode(...headerBytes).includes(PDF_SIGNATURE)) {
    return { uri, name, mimeType: PDF_MIME_TYPE, sizeBytes };
  }

  const jpegUri = await documentFiles
    .convertToJpeg(uri)
    .catch(createErrorConverter('FILE_TYPE_UNSUPPORTED'));
  const jpegInfo = await documentFiles.readFileInfo(jpegUri);
  return { uri: jpegUri, mimeType: 'image/jpeg', sizeBytes: jpegInfo.sizeBytes };
}

/**
 * Appends picked `assets` to `earlierFiles`. A PDF is unchanged, and an image is re-encoded.
 * @returns {Promise<PreparedFile[]>}
 * @throws {DocumentFileError}
 */
export async function prepareFiles(
  documentFiles,
  assets,
  { earlierFiles, maxPageCount, maxBytes },
) {
  const files = [...earlierFiles];
  // Older Android pickers ignore the selection limit. A decoded photo takes about 50 MB of
  // memory, so the photos are converted one at a time.
  for (const asset of assets.slice(0, maxPageCount - earlierFiles.length)) {
    files.push(await prepareFile(documentFiles, asset));
  }

  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  if (totalBytes > maxBytes) throw new DocumentFileError('FILE_TOO_LARGE', { maxBytes });
  return files;
}
