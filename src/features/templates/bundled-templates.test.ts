import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { isValidQuadrilateral } from '../../core/geometry/perspective';
import { BUNDLED_TEMPLATES } from './bundled-templates';
import { createTemplateDesign, listTemplateFiles } from './create-template-design';

const ASSET_DIRECTORY = path.join(__dirname, '../../../assets/templates');

function openAsset(fileName: string) {
  return sharp(path.join(ASSET_DIRECTORY, fileName));
}

test('the bundle has four interiors and four exteriors in at most 6 MB, and no unused image', () => {
  const fileNames = BUNDLED_TEMPLATES.flatMap(listTemplateFiles);
  const byteCount = fileNames.reduce(
    (sum, fileName) => sum + statSync(path.join(ASSET_DIRECTORY, fileName)).size,
    0,
  );

  expect(BUNDLED_TEMPLATES.map(({ kind }) => kind)).toEqual([
    ...Array(4).fill('interior'),
    ...Array(4).fill('exterior'),
  ]);
  expect(
    readdirSync(ASSET_DIRECTORY)
      .filter((fileName) => /\.(jpg|png)$/.test(fileName))
      .sort(),
  ).toEqual(fileNames.sort());
  expect(byteCount).toBeLessThanOrEqual(6_000_000);
});

describe.each(BUNDLED_TEMPLATES)('$name', (template) => {
  const { width, height, regions } = template;

  test('the image is at least 1600 px long and is not clipped', async () => {
    const { data, info } = await openAsset(template.imageFileName)
      .extractChannel('green')
      .raw()
      .toBuffer({ resolveWithObject: true });

    expect(info).toMatchObject({ width, height });
    expect(Math.max(width, height)).toBeGreaterThanOrEqual(1600);
    expect(data.filter((value) => value === 255).length / data.length).toBeLessThan(0.001);
  });

  test("every mask matches the image's size, is not empty, is anti-aliased and overlaps no other", async () => {
    const totalCoverage = new Uint16Array(width * height);
    for (const { maskFileName } of regions) {
      const { data, info } = await openAsset(maskFileName)
        .extractChannel(0)
        .raw()
        .toBuffer({ resolveWithObject: true });
      const histogram = new Uint32Array(256);
      for (let index = 0; index < data.length; index++) {
        totalCoverage[index] += data[index];
        histogram[data[index]]++;
      }
      expect(info).toMatchObject({ width, height });
      expect(histogram[255]).toBeGreaterThan(5000);
      expect(histogram.filter((count) => count > 0).length).toBeGreaterThan(16);
    }
    expect(regions.length).toBeGreaterThanOrEqual(3);
    expect(regions.length).toBeLessThanOrEqual(6);
    expect(totalCoverage.findIndex((coverage) => coverage > 255)).toBe(-1);
  });

  test('every wall has a perspective with a physical size', () => {
    const { content } = createTemplateDesign(template, 'Design 1', () => 'id');
    const walls = content.regions.filter(({ name }) => /wall|siding|ceiling/i.test(name));

    expect(walls.length).toBeGreaterThanOrEqual(2);
    for (const { perspective } of walls) {
      expect(isValidQuadrilateral(perspective!.corners)).toBe(true);
      expect(perspective!.physicalSize!.width).toBeGreaterThan(0);
    }
  });
});

test.each([
  ['living-room', 'Side wall', 'Back wall'],
  ['bedroom', 'Back wall', 'Side wall'],
  ['kitchen', 'Side wall', 'Back wall'],
  ['bathroom', 'Side wall', 'Back wall'],
  ['two-story-house', 'Front siding', 'Side siding'],
  ['modern-house', 'Side wall', 'Upper wall'],
  ['cottage', 'Front wall', 'Side wall'],
  ['cottage', 'Side wall', 'Wing wall'],
])('in %s, %s and %s share an edge and its scale', (templateId, ...regionNames) => {
  const { regions } = BUNDLED_TEMPLATES.find(({ id }) => id === templateId)!;
  const [left, right] = regionNames.map(
    (regionName) => regions.find(({ name }) => name === regionName)!.perspective!,
  );

  expect([left.corners[1], left.corners[2]]).toEqual([right.corners[0], right.corners[3]]);
  expect(left.physicalSize.height).toBe(right.physicalSize.height);
});
