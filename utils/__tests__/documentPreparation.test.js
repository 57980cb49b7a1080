import { createAsset, createFakeDocumentFiles } from '../../test/adapters/documentFiles';
import { prepareFiles } from '../documentPreparation';

const OPTIONS = { earlierFiles: [], maxPageCount: 3, maxBytes: 100 };

let documentFiles;
beforeEach(() => {
  documentFiles = createFakeDocumentFiles();
});

function prepareContents(contents, options) {
  const assets = contents.map((content) => createAsset(content));
  return prepareFiles(documentFiles, assets, { ...OPTIONS, ...options });
}

it('keeps a PDF of exactly maxBytes unchanged', async () => {
  const files = await prepareContents(['%PDF-'.padEnd(100)]);

  expect(files).toMatchObject([{ mimeType: 'application/pdf', sizeBytes: 100 }]);
});

it('refuses a PDF that exceeds maxBytes', async () => {
  await expect(prepareContents(['%PDF-'.padEnd(101)])).rejects.toMatchObject({
    code: 'FILE_TOO_LARGE',
  });
});

it('re-encodes a HEIC as a JPEG', async () => {
  const files = await prepareContents(['\0\0\0\x18ftypheic']);

  const jpegUri = await documentFiles.convertToJpeg.mock.results[0].value;
  expect(files).toMatchObject([{ uri: jpegUri, mimeType: 'image/jpeg' }]);
});

it('applies maxBytes to a photo after compression', async () => {
  documentFiles.convertToJpeg.mockResolvedValue(createAsset(Buffer.alloc(40)).uri);

  const files = await prepareContents([Buffer.alloc(400)]);

  expect(files).toMatchObject([{ sizeBytes: 40 }]);
});

it('counts earlier pages towards maxBytes', async () => {
  const preparation = prepareContents(['photo'], { earlierFiles: [{ sizeBytes: 99 }] });

  await expect(preparation).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
});

it('keeps at most maxPageCount pages', async () => {
  expect(await prepareContents(['1', '2', '3', '4'])).toHaveLength(3);
});

it('refuses an empty file', async () => {
  await expect(prepareContents([''])).rejects.toMatchObject({ code: 'FILE_EMPTY' });
});

it('refuses a file that is neither a PDF nor a decodable image', async () => {
  documentFiles.convertToJpeg.mockRejectedValue(new Error('image cannot be decoded'));

  await expect(prepareContents(['text'])).rejects.toMatchObject({ code: 'FILE_TYPE_UNSUPPORTED' });
});
