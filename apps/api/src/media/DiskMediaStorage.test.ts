import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DiskMediaStorage } from './DiskMediaStorage';

const content = Buffer.from('image');
let directory: string;
let storage: DiskMediaStorage;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'traccia-media-'));
  storage = await DiskMediaStorage.open(join(directory, 'media'));
});

afterEach(() => rm(directory, { recursive: true }));

it('reads what it wrote', async () => {
  await storage.write('photos/a/1.jpg', content);

  expect(await storage.read('photos/a/1.jpg')).toEqual(content);
});

it('reads null for a missing key', async () => {
  expect(await storage.read('photos/a/1.jpg')).toBeNull();
});

it('deletes the files below a key and no others', async () => {
  await storage.write('photos/a/1.jpg', content);
  await storage.write('photos/ab/1.jpg', content);

  await storage.delete('photos/a');

  expect(await storage.read('photos/a/1.jpg')).toBeNull();
  expect(await storage.read('photos/ab/1.jpg')).toEqual(content);
});

it('deletes a missing key without an error', async () => {
  await expect(storage.delete('photos/a')).resolves.toBeUndefined();
});

it.each(['', '../sibling'])(
  'refuses the key "%s", which is not inside its directory',
  async (key) => {
    await expect(storage.delete(key)).rejects.toThrow('inside the media directory');
  },
);

it('names the setting when its directory cannot be created', async () => {
  await writeFile(join(directory, 'file'), '');

  await expect(DiskMediaStorage.open(join(directory, 'file'))).rejects.toThrow('MEDIA_DIRECTORY');
});
