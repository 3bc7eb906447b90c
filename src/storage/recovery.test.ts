import {
  createPopulatedLibrary,
  createSavedDesign,
  createUnsavedDesign,
  encodeText,
  openTestLibrary,
  readLibraryState,
  replaceRegions,
  restartLibrary,
  type TestLibrary,
} from '../../test/library-fixtures';
import { createMemoryPlatform } from '../../test/memory-platform';
import { encodeDataFile } from './data-file';

let library: TestLibrary;
const listPaths = (prefix: string) => [...library.files.keys()].filter((path) => path.startsWith(prefix));

async function restartAndCollect() {
  library = await restartLibrary(library);
  await library.collectGarbage();
}

async function writeGenerations(count: number) {
  for (let index = 0; index < count; index += 1) await library.renameDesign('kitchen', 'kitchen');
}

beforeEach(async () => {
  jest.useFakeTimers();
  library = await createPopulatedLibrary();
  jest.advanceTimersByTime(1000);
});

afterEach(() => jest.useRealTimers());

test('a launch reads one file, however many designs exist', async () => {
  const platform = createMemoryPlatform(library.files);
  const spies = (['readFile', 'listDirectory', 'getFileSize', 'writeFile'] as const).map((name) =>
    jest.spyOn(platform.documents, name),
  );
  expect((await openTestLibrary(platform)).designs.getItems()).toHaveLength(2);
  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1, 0, 0]);
});

test('three generations are kept, and a burst of writes keeps the last flushed one', async () => {
  const flushedPath = listPaths('store/').at(-1);
  await writeGenerations(10);
  expect(listPaths('store/')).toHaveLength(5);
  expect(listPaths('store/')).toContain(flushedPath);
  jest.advanceTimersByTime(120_000);
  await writeGenerations(1);
  expect(listPaths('store/')).toHaveLength(3);
});

test('a damaged newest generation is reported and quarantined with the files that it may refer to', async () => {
  const oldState = await readLibraryState(library);
  await createSavedDesign(library, 'porch');
  const damagedPath = listPaths('store/').at(-1)!;
  library.files.set(damagedPath, encodeText('{"checksum":'));

  library = await restartLibrary(library);
  expect(library.loadReport).toEqual({ status: 'recovered', notice: expect.stringContaining('damaged') });
  expect(await readLibraryState(library)).toEqual(oldState);
  await restartAndCollect();
  expect(library.loadReport.notice).toBeNull();
  expect(listPaths('quarantine/').map((path) => path.replace(/^quarantine\/\d+\//, ''))).toEqual(
    expect.arrayContaining([damagedPath, 'designs/porch/photo.jpg']),
  );
  await library.deleteQuarantine();
  expect(listPaths('quarantine/')).toEqual([]);
});

test('a lost write undoes only its own save, by name, and quarantines its other files', async () => {
  await createSavedDesign(library, 'porch');
  await createSavedDesign(library, 'yard');
  library.files.set('designs/porch/masks/wall.png', new Uint8Array());
  library = await restartLibrary(library);
  expect(library.loadReport.notice).toContain('“porch” was undone');
  expect(library.designs.getItems().map(({ name }) => name)).toEqual(['yard', 'hall', 'kitchen']);
  expect(listPaths('quarantine/')).toContainEqual(expect.stringContaining('porch/photo.jpg'));
});

test('data of a newer format is never written to', async () => {
  library.files.set('store/99.json', encodeDataFile({ unknown: true }, [{}]));
  const filesBefore = new Map(library.files);
  await restartAndCollect();
  expect(library.loadReport.status).toBe('newer-format');
  await expect(library.createPalette('Blues')).rejects.toMatchObject({ code: 'read-only' });
  await expect(createUnsavedDesign(library, 'porch')).rejects.toMatchObject({ code: 'read-only' });
  expect(await library.listDrafts()).toEqual([]);
  expect(library.files).toEqual(filesBefore);
});

test('a read error at launch rejects instead of opening an older state', async () => {
  const platform = createMemoryPlatform(library.files);
  jest.spyOn(platform.documents, 'readFile').mockRejectedValueOnce(new Error('EIO'));
  await expect(openTestLibrary(platform)).rejects.toThrow('EIO');
});

test.each(['photo.jpg', 'masks/', 'design-'])(
  'a missing %s file affects only its own design',
  async (prefix) => {
    const kitchen = await library.loadDesign('kitchen');
    await library.writeDesignFile('hall', 'unused.png', encodeText('mask'));
    library.files.delete(listPaths(`designs/hall/${prefix}`)[0]);
    await restartAndCollect();
    expect([library.loadReport.status, library.designs.getItems().length]).toEqual(['clean', 2]);
    expect(listPaths('designs/hall/').length).toBeGreaterThanOrEqual(3);
    await expect(library.duplicateDesign('hall')).rejects.toMatchObject({ code: 'damaged-design' });
    await library.deleteDesign('hall');
    expect((await readLibraryState(library)).designs).toMatchObject([{ content: kitchen.content }]);
  },
);

test('superseded files stay while a retained generation refers to them, and go on a later launch', async () => {
  await library.saveDesign(
    await replaceRegions(library, await library.loadDesign('hall'), 'door'),
    encodeText('thumbnail'),
  );
  await createUnsavedDesign(library, 'abandoned');
  await library.saveDraft(await createUnsavedDesign(library, 'drafted'));
  await library.collectGarbage();
  expect(listPaths('designs/abandoned/')).toHaveLength(2);

  await restartAndCollect();
  expect(listPaths('designs/abandoned/')).toEqual([]);
  expect(listPaths('designs/hall/masks/')).toHaveLength(2);

  await writeGenerations(2);
  await restartAndCollect();
  expect(listPaths('designs/hall/')).toHaveLength(4);
  expect(listPaths('designs/hall/masks/')).toEqual(['designs/hall/masks/door.png']);
  expect(listPaths('designs/drafted/')).toHaveLength(2);
});

test.each(['corrupt', 'missing'])(
  'with every generation %s, items are rebuilt from their files',
  async (fault) => {
    const kitchen = await library.loadDesign('kitchen');
    const [{ id: catalogId }] = library.catalogs.getItems();
    for (const path of listPaths('store/')) {
      if (fault === 'missing') library.files.delete(path);
      else library.files.set(path, encodeText('{'));
    }
    await restartAndCollect();
    expect(library.loadReport).toEqual({ status: 'rebuilt', notice: expect.stringContaining('recovered') });

    await restartAndCollect();
    expect(library.loadReport.status).toBe('clean');
    expect(await library.loadDesign('kitchen')).toEqual(kitchen);
    expect(await library.readDesignFile('hall', 'photo.jpg')).toEqual(encodeText('photo hall'));
    expect(library.catalogs.getItems()).toMatchObject([{ id: catalogId }]);
  },
);
