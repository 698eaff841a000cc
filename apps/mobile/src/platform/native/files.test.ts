import { fileContents, resetFileSystem } from '@traccia/dev/testing/mobile/fakeExpoFileSystem';
import { getDocumentAsync } from 'expo-document-picker';
import { nativeFiles } from './files';

jest.mock('expo-file-system', () =>
  jest.requireActual('@traccia/dev/testing/mobile/fakeExpoFileSystem'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(resetFileSystem);

it('moves a cached file into a new directory under the documents directory', async () => {
  fileContents.set('file:///cache/capture.jpg', 'jpeg');

  await nativeFiles.moveToDocuments('file:///cache/capture.jpg', 'photos/1.jpg');

  expect([...fileContents]).toEqual([['file:///documents/photos/1.jpg', 'jpeg']]);
});

it('overwrites a file that is written twice', async () => {
  await nativeFiles.writeBytes('photos/1.jpg', Uint8Array.of(1));
  await nativeFiles.writeBytes('photos/1.jpg', Uint8Array.of(2));

  expect(fileContents.get(nativeFiles.getUri('photos/1.jpg'))).toEqual(Uint8Array.of(2));
});

it('succeeds in deleting a missing file', async () => {
  await expect(nativeFiles.delete('photos/1.jpg')).resolves.toBeUndefined();
});

it('names the path of a missing blob', async () => {
  await expect(nativeFiles.getBlob('photos/1.jpg')).rejects.toThrow('photos/1.jpg');
});

it('picks no files when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickFiles()).toEqual([]);
});

it('reads a picked file from its cached copy', async () => {
  fileContents.set('file:///cache/copy', '<gpx/>');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'day.gpx', uri: 'file:///cache/copy', lastModified: 0 }],
  });

  const [file] = await nativeFiles.pickFiles();

  expect([file?.name, file?.sizeBytes, await file?.readText()]).toEqual(['day.gpx', 6, '<gpx/>']);
});
