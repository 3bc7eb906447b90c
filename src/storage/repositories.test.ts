import {
  createPopulatedLibrary,
  createSavedDesign,
  createTextureFinish,
  createUnsavedDesign,
  encodeText,
  openTestLibrary,
  readLibraryState,
  restartLibrary,
  type TestLibrary,
} from '../../test/library-fixtures';
import type { Design } from '../core/design/types';

const createColors = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ hex: `#${100_000 + index}` }));
const setNote = (design: Design, note: string): Design => ({
  ...design,
  content: { ...design.content, painterBrief: { ...design.content.painterBrief, note } },
});

let library: TestLibrary;
const listPaths = (pattern: RegExp) => [...library.files.keys()].filter((path) => pattern.test(path));

beforeEach(async () => {
  library = await openTestLibrary();
});

describe('designs', () => {
  test('the list is ordered by last save, notifies once per change and keeps unchanged summaries', async () => {
    const hall = await createSavedDesign(library, 'hall');
    await createSavedDesign(library, 'porch');
    const [porchSummary] = library.designs.getItems();
    const listener = jest.fn();
    library.designs.subscribe(listener);
    await library.saveDesign(hall, encodeText('thumbnail'));
    await library.addRecentColor({ hex: '#FFFFFF' });
    expect(listener).toHaveBeenCalledTimes(1);
    expect(library.designs.getItems()[1]).toBe(porchSummary);
    await library.renameDesign('porch', ' 🏡 a/b ');
    library = await restartLibrary(library);
    expect(library.designs.getItems().map(({ name }) => name)).toEqual(['hall', '🏡 a/b']);
    expect((await library.loadDesign('porch')).name).toBe('🏡 a/b');
    await expect(library.renameDesign('porch', ' ')).rejects.toMatchObject({ code: 'blank-name' });
  });

  test('deleting removes all files at once and leaves a duplicate whole', async () => {
    await library.saveDraft(await createSavedDesign(library, 'hall'));
    await library.duplicateDesign('hall');
    await library.deleteDesign('hall');
    expect(listPaths(/hall/)).toEqual([]);
    expect((await readLibraryState(library)).designs).toMatchObject([
      { name: 'hall copy', images: ['photo hall', 'mask wall'], thumbnail: 'thumbnail hall' },
    ]);
    await expect(library.loadDesign('hall')).rejects.toMatchObject({ code: 'not-found' });
  });

  test('content that could not be loaded again and paths outside the design are refused', async () => {
    const design = await createSavedDesign(library, 'hall');
    const content = { ...design.content, lighting: { whitePoint: null, brightness: NaN } };
    await expect(library.saveDesign({ ...design, content }, encodeText('thumbnail'))).rejects.toThrow(
      'brightness',
    );
    await expect(library.writeDesignFile('hall', '../porch/photo.jpg', encodeText('x'))).rejects.toThrow(
      'pattern',
    );
    expect(await library.loadDesign('hall')).toEqual(design);
  });
});

describe('drafts', () => {
  test('a burst of edits writes the last one only', async () => {
    const design = await createUnsavedDesign(library, 'hall');
    await Promise.all(['a', 'ab', 'abc'].map((note) => library.saveDraft(setNote(design, note))));
    expect(listPaths(/^drafts/)).toHaveLength(1);
    expect(await (await restartLibrary(library)).listDrafts()).toMatchObject([
      { isSaved: false, design: { content: setNote(design, 'abc').content } },
    ]);
  });

  test('an edit during a save outlives that save', async () => {
    const design = await createUnsavedDesign(library, 'hall');
    await Promise.all([
      library.saveDraft(design),
      library.saveDesign(design, encodeText('thumbnail')),
      library.saveDraft(setNote(design, 'later')),
    ]);
    expect(await library.loadDraft('hall')).toMatchObject({
      isSaved: true,
      design: { content: setNote(design, 'later').content },
    });
  });

  test('clearing keeps the files of a never-saved design, and discarding deletes them', async () => {
    await library.saveDraft(await createUnsavedDesign(library, 'hall'));
    await library.clearDraft('hall');
    expect([await library.listDrafts(), listPaths(/^designs/).length]).toEqual([[], 2]);
    await library.discardDraft('hall');
    expect(library.files.size).toBe(0);
  });
});

test('a palette rejects duplicates and a 49th color, and keeps its order and paint codes', async () => {
  const { id } = await library.createPalette('Living room');
  const colors = createColors(49);
  expect(await library.addPaletteColors(id, [colors[0], ...colors], 'extracted')).toEqual({
    addedColors: colors.slice(0, 48),
    duplicateColors: [colors[0]],
    overflowColors: [colors[48]],
  });
  await expect(library.updatePaletteColor(id, '#100000', { hex: '#100001' })).rejects.toMatchObject({
    code: 'duplicate-color',
  });
  await library.updatePaletteColor(id, '#100000', { hex: '#100000', code: 'A-1' });
  await library.movePaletteColor(id, '#100000', 2);
  await library.removePaletteColor(id, '#100001');
  expect((await restartLibrary(library)).palettes.getItems()[0].colors.slice(0, 2)).toEqual([
    { hex: '#100002', source: 'extracted' },
    { hex: '#100000', code: 'A-1', source: 'extracted' },
  ]);
  await library.deletePalette(id);
  expect((await restartLibrary(library)).palettes.getItems()).toEqual([]);
});

test('the 12 most recent distinct colors are kept, last used first', async () => {
  const colors = createColors(13);
  for (const color of [...colors, colors[5]]) await library.addRecentColor(color);
  const expectedIndices = [5, 12, 11, 10, 9, 8, 7, 6, 4, 3, 2, 1];
  expect((await restartLibrary(library)).recentColors.getItems()).toEqual(
    expectedIndices.map((index) => colors[index]),
  );
});

test('deleting a texture reverts its regions, variants and drafts, and redraws thumbnails', async () => {
  const finish = await createTextureFinish(library);
  const hall = await createUnsavedDesign(library, 'hall', finish);
  const variants = [{ id: 'option', name: 'Option 1', finishByRegionId: { wall: finish } }];
  const { updatedAt } = await library.saveDesign(
    { ...hall, content: { ...hall.content, variants } },
    encodeText('old'),
  );
  await library.saveDraft(hall);
  await library.saveDraft(await createUnsavedDesign(library, 'porch', finish));
  const builtInFinish = { ...finish, textureId: 'brick-red' };
  await createSavedDesign(library, 'yard', builtInFinish);
  expect(await library.countDesignsUsingTexture(finish.textureId)).toBe(2);

  await library.deleteTexture(finish.textureId, async ({ content }) =>
    encodeText(content.regions[0].finish.type),
  );
  const none = { type: 'none' };
  const revertedDraft = { content: { regions: [{ finish: none }] } };
  expect(await readLibraryState(await restartLibrary(library))).toMatchObject({
    designs: [
      { content: { regions: [{ finish: builtInFinish }] } },
      {
        thumbnail: 'none',
        content: { regions: [{ finish: none }], variants: [{ finishByRegionId: { wall: none } }] },
      },
    ],
    drafts: [revertedDraft, revertedDraft],
  });
  expect([library.designs.getItems()[1].updatedAt, listPaths(/^textures/)]).toEqual([updatedAt, []]);
});

test('a catalog holds 50,000 colors outside the store, and no more', async () => {
  const { id } = await library.importCatalog('Acme', createColors(50_000));
  expect(await library.loadCatalogColors(id)).toHaveLength(50_000);
  expect(await library.platform.documents.getDirectorySize('store')).toBeLessThan(1000);
  await expect(library.importCatalog('Acme', createColors(50_001))).rejects.toMatchObject({
    code: 'too-many-colors',
  });
});

test('storage is low below 50 MB, and not when the system reports nothing', async () => {
  const results = [];
  for (library.platform.freeDiskSpace of [0, 49_999_999, 50_000_000, null])
    results.push(await library.isStorageLow());
  expect(results).toEqual([true, true, false, false]);
});

test('the storage used is the size of all files', async () => {
  library = await createPopulatedLibrary();
  const sumSizes = (sizes: number[]) => sizes.reduce((sum, size) => sum + size);
  expect(sumSizes(Object.values(await library.measureStorageUsage()))).toBe(
    sumSizes([...library.files.values()].map(({ length }) => length)),
  );
});

test('an export has a safe name, outlives the share sheet and is deleted by the next launch', async () => {
  const { platform } = library;
  await library.shareJpeg('Hall/stairs 🏠', encodeText('jpeg'));
  await library.collectGarbage();
  const [{ path, mimeType }] = platform.sharedFiles;
  expect([path.split('/')[2], mimeType, platform.cache.files.has(path)]).toEqual([
    'Hall stairs 🏠.jpg',
    'image/jpeg',
    true,
  ]);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 1000);
  await (await openTestLibrary(platform)).collectGarbage();
  clock.mockRestore();
  expect(platform.cache.files.size).toBe(0);
});
