import * as DocumentPicker from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createFileName, PDF_MIME_TYPE } from '../utils/documents';

export const HEADER_BYTE_COUNT = 16;
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.65;

// A cancelled picker has `assets: null`, and a failed or absent pending result has no `assets`.
function listAssets(pickerResult) {
  return pickerResult?.assets ?? [];
}

/** Each picker resolves to an array of `{ uri, name? }`, which is empty after a cancellation. */
export const documentFiles = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: async () => listAssets(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),

  /** The system's photo picker needs no permission. */
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return listAssets(result);
  },

  pickFile: async () =>
    listAssets(await DocumentPicker.getDocumentAsync({ type: [PDF_MIME_TYPE, 'image/*'] })),

  /** The result of a camera or photo picker during which Android killed the app. */
  getPendingPhotos: async () => listAssets(await ImagePicker.getPendingResultAsync()),

  /**
   * Resolves to the URI of a new JPEG. The manipulator applies the EXIF orientation while it
   * decodes, and writes pixels only, so the location metadata is dropped.
   */
  async convertToJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const longEdge = original.width >= original.height ? 'width' : 'height';
    if (original[longEdge] > MAX_EDGE_PIXELS) context.resize({ [longEdge]: MAX_EDGE_PIXELS });
    const resized = await context.renderAsync();
    const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    for (const nativeObject of [original, resized, context]) nativeObject.release();
    return jpeg.uri;
  },

  async readFileInfo(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { sizeBytes: file.size, headerBytes: handle.readBytes(HEADER_BYTE_COUNT) };
    } finally {
      handle.close();
    }
  },

  /** Android reports "Network Error" for a part without a valid MIME type. */
  createUploadPart: async ({ uri, mimeType }) => ({
    uri,
    name: createFileName('document', mimeType),
    type: mimeType,
  }),
};
