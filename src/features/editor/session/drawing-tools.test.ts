import { createEditorDriver, createPoints, type EditorDriver } from '../../../../test/editor-driver';
import { setTexture } from '../../../core/design/finishes';

const SQUARE = createPoints([100, 100], [300, 100], [300, 300], [100, 300]);
const CENTER = { x: 200, y: 200 };

let driver: EditorDriver;
beforeEach(async () => {
  driver = await createEditorDriver();
});
afterEach(() => driver.session.dispose());

describe('Polygon', () => {
  test('a tap on the first vertex closes the shape as one undo step', async () => {
    driver.tools.setTool('polygon');
    await driver.tapAt(...SQUARE, { x: 110, y: 108 });
    expect(driver.getRegion()).toMatchObject({
      name: 'Wall 1',
      selectionMode: 'polygon',
      mask: { base: { points: SQUARE } },
    });
    expect(driver.getUndoStepCount()).toBe(1);
  });

  test.each([
    ['at least 3 points', SQUARE.slice(0, 2)],
    ['no area', createPoints([100, 100], [200, 150], [400, 250])],
  ])('an invalid shape is discarded with the notice "%s"', async (notice, points) => {
    await driver.drawPolygon(points);
    expect(driver.getContent().regions).toEqual([]);
    expect(driver.notices).toEqual([expect.stringContaining(notice)]);
  });

  test('Undo removes the last vertex of an open polygon, and a pinch adds none', async () => {
    driver.tools.setTool('polygon');
    await driver.tapAt(...SQUARE);
    await driver.tools.undoEdit();
    await driver.dragThrough([{ x: 500, y: 500 }], 'cancel');
    expect(driver.tools.state.getState().guide.handles).toEqual(SQUARE.slice(0, 3));
  });

  test('marks extend a region until it has a finish, unless a mode is chosen', async () => {
    const triangle = createPoints([400, 400], [500, 400], [500, 500]);
    await driver.drawPolygon(SQUARE);
    await driver.drawPolygon(triangle);
    expect(await driver.isCovered({ x: 480, y: 420 })).toBe(true);

    driver.editor.applyColor({ hex: '#112233' });
    driver.tools.setOptions({ markingMode: 'subtract' });
    await driver.tapAt(...triangle, triangle[0]);
    expect(await driver.isCovered({ x: 480, y: 420 })).toBe(false);

    await driver.drawPolygon(triangle);
    expect(driver.getContent().regions.map(({ name }) => name)).toEqual(['Wall 1', 'Wall 2']);
  });
});

describe('Lasso', () => {
  beforeEach(() => driver.tools.setTool('lasso'));

  test('a figure of eight, whose signed area is zero, fills both lobes', async () => {
    await driver.dragThrough(createPoints([100, 100], [300, 300], [300, 100], [100, 300]));
    const samples = createPoints([120, 200], [280, 200], [200, 120]);
    expect(await Promise.all(samples.map(driver.isCovered))).toEqual([true, true, false]);
  });

  test.each([
    [21, 0],
    [23, 1],
  ])('around the 0.1 %% limit, a square of %i pixels gives %i regions', async (edge, regionCount) => {
    await driver.dragThrough(createPoints([0, 0], [edge, 0], [edge, edge], [0, edge]));
    expect(driver.getContent().regions).toHaveLength(regionCount);
    expect(driver.notices).toHaveLength(1 - regionCount);
  });
});

describe('Eraser', () => {
  const stroke = createPoints([150, 200], [200, 200], [250, 200]);
  beforeEach(async () => {
    await driver.drawPolygon(SQUARE);
    driver.tools.setTool('eraser');
  });

  test('a stroke subtracts as one undo step, and the Brush adds', async () => {
    await driver.dragThrough(stroke);
    expect([await driver.isCovered(CENTER), driver.getUndoStepCount()]).toEqual([false, 2]);
    driver.tools.setOptions({ brushOperation: 'add' });
    await driver.tapAt(CENTER);
    expect(await driver.isCovered(CENTER)).toBe(true);
  });

  test('a pinch that interrupts a stroke rolls it back', async () => {
    const getGuide = () => driver.tools.state.getState().guide;
    await driver.sendPointer('down', stroke[0]);
    expect(getGuide().strokeOperation).toBeUndefined();
    await driver.sendPointer('move', stroke[2]);
    expect(getGuide().strokeOperation).toBe('subtract');
    await driver.sendPointer('cancel', stroke[2]);
    expect(getGuide().stroke).toBeUndefined();
    expect([await driver.isCovered(CENTER), driver.getUndoStepCount()]).toEqual([true, 1]);
  });

  test('the size is constant on screen', async () => {
    driver.tools.setOptions({ brushSize: 40 });
    await driver.dragThrough(stroke, 'up', 4);
    expect(driver.getRegion().mask.edits[0].shape).toMatchObject({ radius: 5 });
  });
});

describe('Move/select', () => {
  beforeEach(async () => {
    await driver.drawPolygon(SQUARE);
    driver.tools.setTool('move');
  });

  test('a tap selects the topmost region, or nothing', async () => {
    driver.editor.applyColor({ hex: '#112233' });
    await driver.drawPolygon(createPoints([150, 150], [500, 150], [150, 500]));
    driver.tools.setTool('move');
    await driver.tapAt({ x: 550, y: 700 });
    expect(driver.getRegion()).toBeNull();
    await driver.tapAt(CENTER);
    expect(driver.getRegion().name).toBe('Wall 2');
  });

  test('a drag moves the region with its edits', async () => {
    driver.tools.setTool('eraser');
    await driver.tapAt(CENTER);
    driver.tools.setTool('move');
    await driver.dragThrough(createPoints([150, 150], [200, 300], [250, 450]));
    const samples = createPoints([150, 150], [250, 450], [300, 500]);
    expect(await Promise.all(samples.map(driver.isCovered))).toEqual([false, true, false]);
    expect(driver.getUndoStepCount()).toBe(3);
  });

  test('vertices are inserted at midpoints, dragged and deleted, down to three', async () => {
    await driver.dragThrough(createPoints([200, 100], [200, 40]));
    expect(driver.getRegion().mask.base).toMatchObject({ points: SQUARE.toSpliced(1, 0, { x: 200, y: 40 }) });
    await driver.tools.deleteSelectedVertex('move');
    for (const vertex of SQUARE.slice(0, 2)) {
      await driver.tapAt(vertex);
      await driver.tools.deleteSelectedVertex('move');
    }
    expect(driver.getRegion().mask.base).toMatchObject({ points: SQUARE.slice(1) });
    expect(driver.notices).toEqual(['A polygon needs at least 3 points.']);
  });
});

test('a perspective corner can be dragged, but not across an edge', async () => {
  await driver.drawPolygon(SQUARE);
  driver.editor.updateContent(setTexture([driver.getRegion().id], 'brick'));
  driver.tools.setAuxiliaryTool('perspective');
  await driver.dragThrough(createPoints([300, 100], [300, 150]));
  await driver.dragThrough(createPoints([100, 100], [400, 400]));
  expect(driver.getRegion().perspective?.corners).toEqual(SQUARE.with(1, { x: 300, y: 150 }));
  expect(driver.notices).toEqual([expect.stringContaining('can’t cross')]);
});
