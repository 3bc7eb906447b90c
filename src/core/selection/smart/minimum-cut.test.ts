import * as fc from 'fast-check';

import { createCutSolver } from './minimum-cut';

const NODE_COUNT = 6;

function computeValue(isChosen, gains, edges) {
  const cutEdges = edges.filter(({ first, second }) => isChosen[first] !== isChosen[second]);
  const penalty = cutEdges.reduce(
    (sum, edge) => sum + (isChosen[edge.first] ? edge.capacity : edge.reverseCapacity),
    0,
  );
  return gains.reduce((sum, gain, index) => sum + (isChosen[index] ? gain : 0), 0) - penalty;
}

test('matches an exhaustive search, also after an earlier call', () => {
  const node = fc.nat(NODE_COUNT - 1);
  const edge = fc.record({ first: node, second: node, capacity: fc.nat(9), reverseCapacity: fc.nat(9) });
  const gainList = fc.array(fc.integer({ min: -12, max: 12 }), {
    minLength: NODE_COUNT,
    maxLength: NODE_COUNT,
  });
  fc.assert(
    fc.property(gainList, fc.array(edge), (gains, edges) => {
      const values = Array.from({ length: 2 ** NODE_COUNT }, (_, bits) =>
        computeValue(
          gains.map((_, index) => ((bits >> index) & 1) === 1),
          gains,
          edges,
        ),
      );
      const findMinimumCut = createCutSolver(NODE_COUNT, edges);
      findMinimumCut([...gains].reverse());
      expect(computeValue(findMinimumCut(gains), gains, edges)).toBe(Math.max(...values));
    }),
  );
});
