// The fixture was written by release 1.0.0. Never regenerate it: a format change needs a migration.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createNearestColorIndex } from '../src/core/color/nearest-color';
import type { Design } from '../src/core/design/types';
import { BUILT_IN_TEXTURE_DEFINITIONS } from '../src/core/texture/built-in-definitions';
import { renderDesign } from '../src/rendering/draw-design';
import { sampleImageColor } from '../src/rendering/import/sample-image-color';
import { runWithScene } from '../src/rendering/run-with-scene';
import {
  ignoreProgress,
  openTestLibrary,
  readLibraryState,
  restartLibrary,
  type TestLibrary,
} from './library-fixtures';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/format-version-1');
const WALL_HEX = '#DADADA';
const FIXTURE_COLORS = {
  wall: WALL_HEX,
  green: '#4A7C59',
  terracotta: '#BC7257',
  teal: '#2F8F8F',
  ochre: '#C9A227',
  navy: '#2F3E55',
  red: '#FF0000',
};
const colorIndex = createNearestColorIndex(
  Object.entries(FIXTURE_COLORS).map(([name, hex]) => ({ name, hex })),
);

function readFixtureFiles() {
  const root = path.join(FIXTURE_DIRECTORY, 'documents');
  const filePaths = readdirSync(root, { recursive: true, encoding: 'utf8' }).filter((filePath) =>
    statSync(path.join(root, filePath)).isFile(),
  );
  return new Map<string, Uint8Array>(
    filePaths.map((filePath) => [
      filePath.replaceAll(path.sep, '/'),
      readFileSync(path.join(root, filePath)),
    ]),
  );
}

let library: TestLibrary;

async function readTexture(textureId: string) {
  const definition = BUILT_IN_TEXTURE_DEFINITIONS.find(({ id }) => id === textureId);
  if (!definition) return library.readUserTexture(textureId);
  return {
    ...definition,
    bytes: new Uint8Array(readFileSync(path.join(__dirname, `../assets/textures/${textureId}.jpg`))),
  };
}

/** Names the nearest fixture color in each region's 40-pixel column, so the paint model is free to change. */
async function renderColumns(design: Design, y = 100) {
  const image = await runWithScene(
    { readDesignFile: library.readDesignFile, readTexture },
    design,
    renderDesign,
  );
  const hexValues = design.content.regions.map((_, column) =>
    sampleImageColor(image, { x: column * 40 + 20, y }),
  );
  image.dispose();
  return hexValues.map((hex) => colorIndex.findNearest(hex, 1)[0].color.name);
}

beforeEach(async () => {
  library = await restartLibrary({ files: readFixtureFiles() });
  await library.collectGarbage();
});

test('the directory opens with all its records', async () => {
  const fern = { hex: '#4A7C59', name: 'Fern', brand: 'Acme', code: 'A-101' };
  expect(library.loadReport.status).toBe('clean');
  expect(library.recentColors.getItems()).toEqual([fern, { hex: '#2F3E55' }]);
  expect(await readLibraryState(library)).toMatchObject({
    designs: [
      {
        name: 'Kitchen/hall 🏠',
        content: {
          regions: [
            {
              finish: { color: fern },
              measurement: { widthMeters: 4.2, heightMeters: 2.5, doorCount: 1, windowCount: 2 },
            },
            { selectionMode: 'lasso', finish: { opacity: 85 } },
            {
              mask: { base: { request: { tolerance: 30 } } },
              finish: { scale: 200, rotation: 90 },
              perspective: { physicalSize: null },
            },
            { mask: { base: { request: { seeds: [{ operation: 'add' }, { operation: 'subtract' }] } } } },
            { selectionMode: 'brush' },
            { visible: false },
            { finish: { type: 'none' } },
          ],
          barriers: [{ start: { x: 120, y: 0 }, end: { x: 120, y: 200 } }],
          variants: [{ name: 'Option 1' }],
          lighting: { whitePoint: { x: 300, y: 100 }, brightness: 0.1 },
          painterBrief: {
            note: 'Two coats.\n壁のみ',
            unitSystem: 'us',
            specificationByPaintKey: { '#4A7C59|Acme|A-101|Fern': { sheen: 'eggshell', coatCount: 3 } },
          },
        },
      },
      {
        name: 'Template',
        content: { regions: [{ albedoHex: WALL_HEX, perspective: { physicalSize: { height: 2.5 } } }] },
      },
    ],
    drafts: [{ name: 'Design 3' }, { name: 'Template' }],
    palettes: [
      {
        name: 'غرفة المعيشة',
        colors: [{ ...fern, source: 'manual' }, { source: 'camera' }, { source: 'extracted' }],
      },
    ],
    textures: [{ name: 'Teal tile' }],
    catalogs: [{ name: 'Acme paints', colors: [fern, { code: 'A-102' }] }],
  });
});

test('every kind of mask and finish renders', async () => {
  const design = await library.loadDesign(library.designs.getItems()[0].id);
  const brick = expect.not.stringMatching('wall');
  expect(await renderColumns(design)).toEqual([
    'green',
    'terracotta',
    'teal',
    brick,
    'ochre',
    'wall',
    'wall',
  ]);
  for (const erasedY of [45, 160]) expect((await renderColumns(design, erasedY))[0]).toBe('wall');
});

test('the template design and both drafts render', async () => {
  const drafts = await library.listDrafts();
  const colorNames = [];
  for (const design of [
    await library.loadDesign(library.designs.getItems()[1].id),
    ...drafts.map((draft) => draft.design),
  ]) {
    colorNames.push(...(await renderColumns(design)));
  }
  expect(colorNames).toEqual(['navy', 'ochre', 'terracotta']);
});

test('the backup restores the saved records', async () => {
  const target = await openTestLibrary();
  target.platform.externalFiles.set('backup.zip', readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.zip')));
  await target.restoreBackup('backup.zip', ignoreProgress);
  expect(await readLibraryState(target)).toEqual({ ...(await readLibraryState(library)), drafts: [] });
});
