import {
  documentFiles as nativeDocumentFiles,
  HEADER_BYTE_COUNT,
} from '../../../services/documentFiles';

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Expo's pickers and image manipulator run in the browser, where a file is an object URL. */
export const documentFiles = {
  ...nativeDocumentFiles,

  // Expo always grants this in the browser. Blocking the site's camera shows the denied state.
  async requestCameraPermission() {
    return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
  },

  async readFileInfo(uri) {
    const blob = await readBlob(uri);
    const header = await blob.slice(0, HEADER_BYTE_COUNT).arrayBuffer();
    return { sizeBytes: blob.size, headerBytes: new Uint8Array(header) };
  },

  createUploadPart: ({ uri }) => readBlob(uri),
};
