import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { documentFiles } from '../documentFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const ASSETS = [{ uri: 'file:///cache/ImagePicker/photo.heic' }];
const JPEG_URI = 'file:///cache/ImageManipulator/photo.jpg';

function mockDecodedImage(size) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: JPEG_URI })),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

describe.each([
  ['takePhoto', ImagePicker.launchCameraAsync],
  ['pickPhotos', ImagePicker.launchImageLibraryAsync],
  ['pickFile', DocumentPicker.getDocumentAsync],
  ['getPendingPhotos', ImagePicker.getPendingResultAsync],
])('%s', (methodName, libraryFunction) => {
  it('resolves to the assets', async () => {
    libraryFunction.mockResolvedValue({ canceled: false, assets: ASSETS });

    expect(await documentFiles[methodName]()).toEqual(ASSETS);
  });

  it('resolves to an empty array after a cancellation', async () => {
    libraryFunction.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentFiles[methodName]()).toEqual([]);
  });
});

it('has no pending photos after a normal launch', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await documentFiles.getPendingPhotos()).toEqual([]);
});

it('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await documentFiles.requestCameraPermission()).toBe(false);
});

it('limits the photo selection to maxCount', async () => {
  await documentFiles.pickPhotos(7);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 7 }),
  );
});

describe('convertToJpeg', () => {
  it.each([
    ['portrait', { width: 3024, height: 4032 }, { height: 2400 }],
    ['landscape', { width: 4032, height: 3024 }, { width: 2400 }],
  ])('limits the long edge of a %s HEIC', async (orientation, decodedSize, expectedSize) => {
    const { context } = mockDecodedImage(decodedSize);

    await documentFiles.convertToJpeg(ASSETS[0].uri);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small image', async () => {
    const { context } = mockDecodedImage({ width: 800, height: 600 });

    await documentFiles.convertToJpeg(ASSETS[0].uri);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('re-encodes a small image too', async () => {
    const { image } = mockDecodedImage({ width: 800, height: 600 });

    await documentFiles.convertToJpeg(ASSETS[0].uri);

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });
});

it('reads the size and only the header of a file', async () => {
  const handle = { readBytes: (byteCount) => new Uint8Array(byteCount), close: jest.fn() };
  File.mockImplementation(() => ({ size: 40_000_000, open: () => handle }));

  const fileInfo = await documentFiles.readFileInfo('file:///cache/DocumentPicker/order.pdf');

  expect(fileInfo).toEqual({ sizeBytes: 40_000_000, headerBytes: new Uint8Array(16) });
});

it('gives an upload part a name and a MIME type', async () => {
  const part = await documentFiles.createUploadPart({ uri: JPEG_URI, mimeType: 'image/jpeg' });

  expect(part).toEqual({ uri: JPEG_URI, name: 'document.jpg', type: 'image/jpeg' });
});
