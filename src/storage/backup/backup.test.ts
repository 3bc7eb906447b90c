import { unzipSync, zipSync } from 'fflate';

import {
  createBackupBytes,
  createPopulatedLibrary,
  createUnsavedDesign,
  encodeText,
  ignoreProgress,
  openTestLibrary,
  readLibraryState,
  replaceRegions,
  restartLibrary,
  type TestLibrary,
} from '../../../test/library-fixtures';
import { encodeDataFile } from '../data-file';
import type { ProgressListener } from './backup-items';

function restoreBytes(
  library: TestLibrary,
  bytes: Uint8Array,
  onProgress: ProgressListener = ignoreProgress,
) {
  library.platform.externalFiles.set('backup.zip', bytes);
  return library.restoreBackup('backup.zip', onProgress);
}

const listDesignNames = (library: TestLibrary) =>
  library.designs
    .getItems()
    .map(({ name }) => name)
    .sort();

/** Overwrites the uncompressed size of each entry in the central directory. */
function declareEntrySize(zipBytes: Uint8Array, size: number): Uint8Array {
  const buffer = Buffer.from(zipBytes);
  for (const { index } of buffer.toString('latin1').matchAll(/PK\x01\x02/g))
    buffer.writeUInt32LE(size, index + 24);
  return buffer;
}

let library: TestLibrary;
let backupBytes: Uint8Array;

beforeEach(async () => {
  library = await createPopulatedLibrary();
  backupBytes = await createBackupBytes(library);
});

describe('Restore', () => {
  test('recreates the library on an empty phone and reports progress', async () => {
    const target = await openTestLibrary();
    const phases = new Set();
    expect(await restoreBytes(target, backupBytes, ({ phase }) => phases.add(phase))).toEqual({
      addedCounts: { designs: 2, palettes: 1, textures: 1, catalogs: 1 },
      copyCount: 0,
      skippedCount: 0,
    });
    expect([...phases]).toEqual(['verifying', 'comparing', 'writing']);
    expect(await readLibraryState(await restartLibrary(target))).toEqual(await readLibraryState(library));
    expect(await restoreBytes(target, backupBytes)).toMatchObject({ skippedCount: 5 });
  });

  test('reads a backup that a file manager has unpacked and compressed again', async () => {
    const repackedBytes = zipSync({
      __MACOSX: { '._backup.json': encodeText('x') },
      'My backup': unzipSync(backupBytes),
    });
    const target = await openTestLibrary();
    await restoreBytes(target, repackedBytes);
    expect(await readLibraryState(target)).toEqual(await readLibraryState(library));
  });

  test('keeps a photo that contains ZIP signatures', async () => {
    const photoBytes = encodeText('a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06'.padEnd(100));
    const design = { ...(await createUnsavedDesign(library, 'attic')), baseImagePath: 'signatures.jpg' };
    await library.writeDesignFile('attic', 'signatures.jpg', photoBytes);
    await library.saveDesign(design, encodeText('thumbnail'));
    const target = await openTestLibrary();
    await restoreBytes(target, await createBackupBytes(library));
    expect(await target.readDesignFile('attic', 'signatures.jpg')).toEqual(photoBytes);
  });

  test('writes nothing when every item is identical', async () => {
    const filesBefore = new Map(library.files);
    expect(await restoreBytes(library, backupBytes)).toMatchObject({ copyCount: 0, skippedCount: 5 });
    expect(library.files).toEqual(filesBefore);
  });

  test('adds changed items as copies, once', async () => {
    const edited = await library.saveDesign(
      await replaceRegions(library, await library.loadDesign('hall'), 'door'),
      encodeText('thumbnail hall'),
    );
    await library.removePaletteColor(library.palettes.getItems()[0].id, '#4A7C59');
    expect(await restoreBytes(library, backupBytes)).toMatchObject({ copyCount: 2, skippedCount: 3 });
    expect(await restoreBytes(library, backupBytes)).toMatchObject({ copyCount: 0, skippedCount: 5 });
    expect(listDesignNames(library)).toEqual(['hall', 'hall (restored)', 'kitchen']);
    expect(await library.loadDesign('hall')).toEqual(edited);
    expect((await library.loadDesign('hall-r1')).content.regions[0].id).toBe('wall');
  });

  test('adds a whole copy of a design with a damaged photo', async () => {
    library.files.set('designs/hall/photo.jpg', encodeText('photo h#ll'));
    expect(await restoreBytes(library, backupBytes)).toMatchObject({ copyCount: 1 });
    expect(await library.readDesignFile('hall-r1', 'photo.jpg')).toEqual(encodeText('photo hall'));
  });

  test('points a restored design at the copy of a damaged texture, but not of a renamed one', async () => {
    const [{ id, imagePath }] = library.userTextures.getItems();
    await library.renameTexture(id, 'Old oak');
    await restoreBytes(library, backupBytes);
    expect(listDesignNames(library)).toEqual(['hall', 'kitchen']);

    library.files.delete(imagePath);
    await restoreBytes(library, backupBytes);
    expect((await library.loadDesign('kitchen-r1')).content.regions[0].finish).toMatchObject({
      textureId: `${id}-r1`,
    });
    expect((await library.readUserTexture(`${id}-r1`))?.bytes).toEqual(encodeText('tile Oak'));
    expect(await restoreBytes(library, backupBytes)).toMatchObject({ skippedCount: 5 });
  });

  const replaceEntries = (entries: Record<string, Uint8Array>) =>
    zipSync({ ...unzipSync(backupBytes), ...entries });
  const createEmptyEntries = (count: number) =>
    Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}`, new Uint8Array()]));

  test.each<[string, string, () => Uint8Array]>([
    ['an empty file', 'not-a-backup', () => new Uint8Array()],
    ['a text file', 'not-a-backup', () => encodeText('name,hex\nFern,#4A7C59\n'.repeat(9))],
    ['another zip', 'not-a-backup', () => zipSync({ 'notes.txt': encodeText('notes') })],
    ['a truncated archive', 'damaged', () => backupBytes.slice(0, -100)],
    [
      'a changed byte',
      'damaged',
      () =>
        Buffer.from(
          Buffer.from(backupBytes).toString('latin1').replace('photo hall', 'photo ball'),
          'latin1',
        ),
    ],
    [
      'a missing mask',
      'damaged',
      () => zipSync(unzipSync(backupBytes, { filter: ({ name }) => !name.endsWith('.png') })),
    ],
    [
      'an id with a parent segment',
      'damaged',
      () =>
        replaceEntries({
          'backup.json': encodeDataFile({
            items: [{ tableId: 'palettes', id: '../store', row: library.palettes.getItems()[0] }],
          }),
        }),
    ],
    ['a newer format', 'newer-format', () => replaceEntries({ 'backup.json': encodeDataFile({}, [{}]) })],
    ['a parent path', 'unsafe-path', () => replaceEntries({ 'designs/../../x': encodeText('x') })],
    ['a Windows parent path', 'unsafe-path', () => replaceEntries({ '..\\x': encodeText('x') })],
    ['an absolute path', 'unsafe-path', () => replaceEntries({ '/x': encodeText('x') })],
    ['an entry above the size limit', 'too-large', () => declareEntrySize(backupBytes, 65e6)],
    [
      'a total above the size limit',
      'too-large',
      () => declareEntrySize(replaceEntries(createEmptyEntries(70)), 60e6),
    ],
    [
      'an entry that expands past its declared size',
      'damaged',
      () => declareEntrySize(replaceEntries({ 'backup.json': new Uint8Array(1e5) }), 100),
    ],
  ])('refuses %s as %s and writes nothing', async (_description, code, createBytes) => {
    const target = await openTestLibrary();
    await expect(restoreBytes(target, createBytes())).rejects.toMatchObject({ name: 'BackupError', code });
    expect(target.files.size).toBe(0);
  });

  test('refuses a backup that exceeds the free disk space', async () => {
    const target = await openTestLibrary();
    target.platform.freeDiskSpace = 100;
    await expect(restoreBytes(target, backupBytes)).rejects.toMatchObject({ code: 'insufficient-space' });
  });
});

describe('Back up', () => {
  test('leaves out and names a design with a missing photo, but keeps one with a missing thumbnail', async () => {
    library.files.delete('designs/kitchen/photo.jpg');
    library.files.delete(library.designs.getItems().find(({ id }) => id === 'hall')!.thumbnailPath);
    const report = await library.createBackup((await library.platform.pickDirectory())!, ignoreProgress);
    expect(report).toMatchObject({ damagedNames: ['kitchen'], itemCounts: { designs: 1 } });
  });

  test.each([
    ['verification-failed', async () => {}],
    ['write-failed', () => Promise.reject(new Error('ENOSPC'))],
  ])('reports %s and removes the file when the destination drops a chunk', async (code, dropChunk) => {
    library.platform.externalFiles.clear();
    const writer = await (await library.platform.pickDirectory())!.createFile(
      'backup.zip',
      'application/zip',
    );
    let chunkCount = 0;
    const writeChunk = (bytes: Uint8Array) => (++chunkCount === 8 ? dropChunk() : writer.write(bytes));
    await expect(
      library.createBackup({ createFile: async () => ({ ...writer, write: writeChunk }) }, ignoreProgress),
    ).rejects.toMatchObject({ code });
    expect(library.platform.externalFiles.size).toBe(0);
  });
});
