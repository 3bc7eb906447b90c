/** Returns the cost of the cheapest downward path to each cell, from `startColumn` or, when null, from any column. */
function accumulateCosts(costs: Float32Array, width: number, startColumn: number | null): Float64Array {
  const totals = new Float64Array(costs);
  if (startColumn !== null) totals.fill(Infinity, 0, width)[startColumn] = 0;
  for (let rowOffset = width; rowOffset < totals.length; rowOffset += width) {
    let left = Infinity;
    let center = totals[rowOffset - width];
    for (let column = 0; column < width; column++) {
      const right = column + 1 < width ? totals[rowOffset - width + column + 1] : Infinity;
      const diagonal = left < right ? left : right;
      totals[rowOffset + column] += diagonal < center ? diagonal : center;
      left = center;
      center = right;
    }
  }
  return totals;
}

/**
 * Returns one column for each row of `costs`: a connected path of low total cost. It ends in the column where it
 * starts, so it stays connected when the rows wrap around.
 */
export function findMinimumCostSeam(costs: Float32Array, width: number): Int32Array {
  const height = costs.length / width;
  const lastRowTotals = accumulateCosts(costs, width, null).subarray(-width);
  let column = lastRowTotals.indexOf(Math.min(...lastRowTotals));
  const totals = accumulateCosts(costs, width, column);
  const seam = new Int32Array(height).fill(column);
  for (let row = height - 2; row >= 0; row--) {
    const lastCandidate = Math.min(width - 1, column + 1);
    for (let candidate = Math.max(0, column - 1); candidate <= lastCandidate; candidate++) {
      if (totals[row * width + candidate] < totals[row * width + column]) column = candidate;
    }
    seam[row] = column;
  }
  return seam;
}
