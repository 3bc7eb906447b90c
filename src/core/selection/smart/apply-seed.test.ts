import { createHouse, createRoom, getSidingColor, renderScene } from '../../../../test/selection-fixtures';
import { applySeed } from './apply-seed';
import { createEmptyState, locateSeed } from './seed';
import { segmentPhoto } from './segment-photo';
import { DEFAULT_SELECTION_THRESHOLD } from './threshold';
import { runToCompletion } from './time-slicing';
import fittedWeights from './weights.json';

const segmentScene = (getColor) => runToCompletion(segmentPhoto(renderScene(getColor), []));
const getLabel = ({ labels, width }, { x, y }) => labels[y * width + x];

function applyTap(segmentation, state, operation, point, weights = fittedWeights) {
  const seed = locateSeed(segmentation, operation, [point]);
  return applySeed(segmentation, state, seed, DEFAULT_SELECTION_THRESHOLD, weights);
}

describe('with a two-panel door in the color of the wall', () => {
  const getRoomColor = createRoom();
  function getDoorFactor(x, y) {
    if (x < 20 || x >= 80 || y < 70 || y >= 190) return 1;
    if (x < 22 || x >= 78 || y < 72) return 0.9;
    return y < 120 ? 1 : 0.93;
  }
  const segmentation = segmentScene((x, y) =>
    getRoomColor(x, y).map((channel) => channel * getDoorFactor(x, y)),
  );
  const probes = {
    wall: { x: 200, y: 60 },
    upperPanel: { x: 50, y: 90 },
    lowerPanel: { x: 60, y: 170 },
    picture: { x: 115, y: 90 },
  };
  const getSelectedProbes = ({ selectedFlags }) =>
    Object.keys(probes).filter((name) => selectedFlags[getLabel(segmentation, probes[name])]);

  test('an add seed does not restore the subtracted door, even if the model accepts every segment', () => {
    let state = applyTap(segmentation, createEmptyState(segmentation), 'add', probes.wall);
    expect(getSelectedProbes(state)).toEqual(['wall', 'upperPanel', 'lowerPanel']);
    state = applyTap(segmentation, state, 'subtract', probes.lowerPanel);
    expect(getSelectedProbes(state)).toEqual(['wall']);
    const permissiveWeights = { ...fittedWeights, add: { ...fittedWeights.add, bias: 50 } };
    state = applyTap(segmentation, state, 'add', probes.wall, permissiveWeights);
    expect(getSelectedProbes(state)).toEqual(['wall', 'picture']);
  });

  test('rescoring does not restore an add seed that a subtract seed reversed', () => {
    let state = applyTap(segmentation, createEmptyState(segmentation), 'add', probes.wall);
    state = applyTap(segmentation, state, 'subtract', probes.wall);
    const remainingProbes = getSelectedProbes(state);
    expect(remainingProbes).not.toContain('wall');
    state = applyTap(segmentation, state, 'add', probes.picture);
    expect(getSelectedProbes(state)).toEqual([...remainingProbes, 'picture']);
  });
});

test('trimScore is high for a window frame and low for siding', () => {
  const segmentation = segmentScene(createHouse(getSidingColor));
  const getTrimScore = (point) =>
    segmentation.layouts[segmentation.segmentByLabel[getLabel(segmentation, point)].index].trimScore;
  expect(getTrimScore({ x: 142, y: 135 })).toBeGreaterThan(0.8);
  expect(getTrimScore({ x: 95, y: 131 })).toBeLessThan(0.4);
});
