import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform as NativePlatform } from 'react-native';

import { createSavedDesign, encodeText, ignoreProgress } from '../../test/library-fixtures';
import { openLibrary } from '../storage/open-library';
import { createDevicePlatform } from './device-platform';

// expo-file-system's JavaScript runs for real, over the in-memory native module that the package ships.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const platform = createDevicePlatform();

function createFile(directory: Directory, path: string, text: string): File {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.writeSync(text);
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('the file store writes, lists, moves and deletes nested paths', async () => {
  const { documents } = platform;
  await documents.writeFile('a/b/first.txt', encodeText('first'));
  await documents.writeFile('a/second.txt', encodeText('second'));
  expect((await documents.listDirectory('a')).sort()).toEqual(['b', 'second.txt']);
  expect([await documents.getFileSize('a/b/first.txt'), await documents.getDirectorySize('a')]).toEqual([
    5, 11,
  ]);

  await documents.moveEntry('a/b', 'c/d');
  await documents.moveEntry('a/second.txt', 'c/f');
  expect(await documents.readFile('c/d/b/first.txt')).toEqual(encodeText('first'));
  expect(await platform.readUri(await documents.resolveUri('c/f/second.txt'))).toEqual(encodeText('second'));

  for (const path of ['c/f/second.txt', 'c', 'c']) await documents.deleteEntry(path);
  expect([
    await documents.readFile('c/d/b/first.txt'),
    await documents.getFileSize('c/f/second.txt'),
  ]).toEqual([null, null]);
  expect([await documents.listDirectory('c'), await documents.getDirectorySize('c')]).toEqual([[], 0]);
});

test('a short write rejects', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(async function (this: File) {
    this.writeSync('ab');
  });
  await expect(platform.documents.writeFile('a/short.txt', encodeText('abcd'))).rejects.toThrow('2 of 4');
});

test('a design is saved, backed up to a picked directory, deleted and restored', async () => {
  const directory = new Directory('file:///mock/picked/directory');
  directory.create({ intermediates: true });
  let idCount = 0;
  const createId = () => `id${++idCount}`;
  const library = await openLibrary(platform, createId);
  const design = await createSavedDesign(library, 'hall');
  const { fileName } = await library.createBackup((await platform.pickDirectory())!, ignoreProgress);
  await library.deleteDesign('hall');
  expect(new Directory(Paths.document, 'designs/hall').exists).toBe(false);
  await library.restoreBackup(new File(directory, fileName).uri, ignoreProgress);
  expect(await (await openLibrary(platform, createId)).loadDesign('hall')).toEqual(design);
});

test('the share sheet gets a readable cache file, with a MIME type on Android only', async () => {
  await (await openLibrary(platform, () => 'id')).shareJpeg('Küche #2/50% 🏠', encodeText('jpeg'));
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect([uri.startsWith(Paths.cache.uri), new File(uri).name, new File(uri).textSync()]).toEqual([
    true,
    'Küche 2 50 🏠.jpg',
    'jpeg',
  ]);
  expect(options).toEqual(NativePlatform.OS === 'android' ? { mimeType: 'image/jpeg' } : {});
});

test('a canceled picker gives null, and another picker error rejects', async () => {
  const code = NativePlatform.OS === 'android' ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code })
    .mockRejectedValueOnce(new Error('No activity'));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: null, canceled: true } as never);
  expect([await platform.pickDirectory(), await platform.pickFile()]).toEqual([null, null]);
  await expect(platform.pickDirectory()).rejects.toThrow('No activity');
});

test.each([
  ['file:///tmp/Inbox/My%20paints.csv', 'My paints.csv', 1],
  ['content://storage/document/primary%3ADownload%2FMy%20paints.csv', 'My paints.csv', 0],
  ['content://downloads/document/msf%3A42', null, 0],
])('picked file %s is named %s, and only a copy is deleted', async (uri, name, deletionCount) => {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: new File(uri), canceled: false } as never);
  const deleteFile = jest.spyOn(File.prototype, 'delete');
  expect(await platform.pickFile()).toMatchObject({ uri, name });
  await platform.deleteTemporaryUri(uri);
  expect(deleteFile).toHaveBeenCalledTimes(deletionCount);
});

test('temporary files are deleted only if they are older than the timestamp', async () => {
  const files = ['other/a.jpg', 'Camera/b.jpg', 'ImageManipulator/c.jpg', 'ImagePicker/d.jpg'].map((path) =>
    createFile(Paths.cache, path, 'jpeg'),
  );
  await platform.deleteTemporaryFilesBefore(files[3].lastModified!);
  expect(files.map(({ exists }) => exists)).toEqual([true, false, false, true]);
});

test('an image that is a drawable resource is read through a copy in the cache', async () => {
  const drawable = new Asset({ name: 'brick', type: 'jpg', hash: 'hash', uri: 'assets_textures_brick' });
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue(Object.assign(drawable, { localUri: drawable.uri, downloaded: true }));
  const copiedUris: string[] = [];
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    if (this.downloaded) return this;
    copiedUris.push(this.uri);
    return Object.assign(this, {
      downloaded: true,
      localUri: createFile(Paths.cache, 'copy.jpg', 'brick').uri,
    });
  });
  expect(await Promise.all([platform.readAsset(1), platform.readAsset(1)])).toEqual([
    encodeText('brick'),
    encodeText('brick'),
  ]);
  expect(copiedUris).toEqual(['assets_textures_brick']);
});

test('free disk space and settings come from the system', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await platform.openSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(await platform.getFreeDiskSpace()).toBe(500_000_000);
});
