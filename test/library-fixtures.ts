import { createRegion, EMPTY_CONTENT } from '../src/core/design/defaults';
import type { Design, Finish, Region } from '../src/core/design/types';
import { listImagePaths, listUserTextureIds } from '../src/core/library/design-references';
import type { Platform } from '../src/platform/types';
import { type Library, openLibrary } from '../src/storage/open-library';
import { createMemoryPlatform, type MemoryPlatform } from './memory-platform';

export interface TestLibrary extends Library {
  readonly platform: MemoryPlatform;
  readonly files: Map<string, Uint8Array>;
}

export const encodeText = (text: string) => new TextEncoder().encode(text);
export const ignoreProgress = () => {};

let launchCount = 0;

/** Generated ids are `<idPrefix>-1`, `<idPrefix>-2` and so on. */
export async function openTestLibrary(
  platform = createMemoryPlatform(),
  idPrefix = `launch${++launchCount}`,
): Promise<TestLibrary> {
  let idCount = 0;
  const library = await openLibrary(platform, () => `${idPrefix}-${++idCount}`);
  return { ...library, platform, files: platform.documents.files };
}

/** Opens a copy of `files`, as the next launch would. */
export function restartLibrary({ files }: Pick<TestLibrary, 'files'>): Promise<TestLibrary> {
  return openTestLibrary(createMemoryPlatform(new Map(files)));
}

/** Storage never decodes an image, so the files hold text. */
export async function createMaskedRegion(
  library: Library,
  designId: string,
  regionId: string,
  finish?: Finish,
): Promise<Region> {
  const maskPath = `masks/${regionId}.png`;
  await library.writeDesignFile(designId, maskPath, encodeText(`mask ${regionId}`));
  const bounds = { x: 0, y: 0, width: 8, height: 6 };
  const region = createRegion(regionId, 'Wall', 'template', {
    kind: 'raster',
    maskPath,
    bounds,
    request: null,
  });
  return { ...region, finish: finish ?? region.finish };
}

export async function createUnsavedDesign(library: Library, id: string, finish?: Finish): Promise<Design> {
  await library.writeDesignFile(id, 'photo.jpg', encodeText(`photo ${id}`));
  return {
    id,
    name: id,
    sourceType: 'photo',
    templateId: null,
    baseImagePath: 'photo.jpg',
    width: 8,
    height: 6,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    content: { ...EMPTY_CONTENT, regions: [await createMaskedRegion(library, id, 'wall', finish)] },
  };
}

export async function createSavedDesign(library: Library, id: string, finish?: Finish): Promise<Design> {
  return library.saveDesign(await createUnsavedDesign(library, id, finish), encodeText(`thumbnail ${id}`));
}

export async function replaceRegions(library: Library, design: Design, regionId: string): Promise<Design> {
  return {
    ...design,
    content: { ...design.content, regions: [await createMaskedRegion(library, design.id, regionId)] },
  };
}

export async function createTextureFinish(library: Library, name = 'Oak') {
  const { id } = await library.createTexture({
    name,
    category: 'wood',
    widthMeters: 1,
    jpegBytes: encodeText(`tile ${name}`),
  });
  return { type: 'texture', textureId: id, scale: 100, rotation: 0, opacity: 85 } as const;
}

/** Creates the designs `kitchen` (with a user texture) and `hall`, a palette and a catalog. */
export async function createPopulatedLibrary(): Promise<TestLibrary> {
  const library = await openTestLibrary();
  await createSavedDesign(library, 'kitchen', await createTextureFinish(library));
  await createSavedDesign(library, 'hall');
  const palette = await library.createPalette('Greens');
  await library.addPaletteColors(
    palette.id,
    [{ hex: '#4A7C59', name: 'Fern', brand: 'Acme', code: 'A-1' }],
    'camera',
  );
  await library.importCatalog('Acme', [{ hex: '#112233', name: 'Ink', code: 'A-2' }]);
  const nextLaunch = await restartLibrary(library);
  await nextLaunch.collectGarbage();
  return restartLibrary(nextLaunch);
}

export async function createBackupBytes(library: TestLibrary): Promise<Uint8Array> {
  const { fileName } = await library.createBackup((await library.platform.pickDirectory())!, ignoreProgress);
  return library.platform.readUri(`picked:///${fileName}`);
}

async function readText(platform: Platform, path: string): Promise<string> {
  const bytes = await platform.documents.readFile(path);
  if (!bytes) throw new Error(`Dangling reference to "${path}".`);
  return new TextDecoder().decode(bytes);
}

/** Reads everything that a user can reach, except timestamps. Rejects on a dangling reference. */
export async function readLibraryState(library: TestLibrary) {
  const { platform } = library;
  async function readDesign(design: Design) {
    const { id, name, content } = design;
    const paths = [
      ...listImagePaths(design).map((path) => `designs/${id}/${path}`),
      ...listUserTextureIds(content).map((textureId) => `textures/${textureId}/tile.jpg`),
    ];
    return { id, name, content, images: await Promise.all(paths.map((path) => readText(platform, path))) };
  }
  return {
    designs: await Promise.all(
      library.designs.getItems().map(async ({ id, thumbnailPath }) => ({
        ...(await readDesign(await library.loadDesign(id))),
        thumbnail: await readText(platform, thumbnailPath),
      })),
    ),
    drafts: await Promise.all((await library.listDrafts()).map(({ design }) => readDesign(design))),
    palettes: library.palettes.getItems().map(({ id, name, colors }) => ({ id, name, colors })),
    textures: await Promise.all(
      library.userTextures
        .getItems()
        .map(async ({ id, name, imagePath }) => ({ id, name, image: await readText(platform, imagePath) })),
    ),
    catalogs: await Promise.all(
      library.catalogs
        .getItems()
        .map(async ({ id, name }) => ({ id, name, colors: await library.loadCatalogColors(id) })),
    ),
  };
}
