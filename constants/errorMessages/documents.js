import { formatFileSize } from '../../utils/documents';

export const DOCUMENTS_ERROR_MESSAGES = {
  CAMERA_DENIED: 'Camera access is off. Choose a file instead, or allow the camera in Settings.',
  CAMERA_FAILED: "We couldn't open the camera. Choose a photo or a file instead.",
  DOCUMENT_LIMIT_REACHED: "Your account can't hold more documents. Call support to send this one.",
  FILE_EMPTY: 'That file is empty. Choose another, or take a photo.',
  FILE_TOO_LARGE: ({ maxBytes }) =>
    `That file is too large. The limit is ${formatFileSize(maxBytes)}.`,
  FILE_TYPE_UNSUPPORTED: "We couldn't read that file. Choose a photo or a PDF, or take a photo.",
  PAGE_CORRUPT: ({ pageNumber }) => `We couldn't read page ${pageNumber}. Photograph it again.`,
  PICKER_FAILED: "We couldn't open that file. Choose another, or take a photo.",
};
