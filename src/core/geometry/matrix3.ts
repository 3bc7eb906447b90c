/** Row-major. It acts on column vectors. */
export type Matrix3 = readonly [number, number, number, number, number, number, number, number, number];

export function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix3): Matrix3 {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return [
    (e * i - f * h) / determinant,
    (c * h - b * i) / determinant,
    (b * f - c * e) / determinant,
    (f * g - d * i) / determinant,
    (a * i - c * g) / determinant,
    (c * d - a * f) / determinant,
    (d * h - e * g) / determinant,
    (b * g - a * h) / determinant,
    (a * e - b * d) / determinant,
  ];
}

/** The result applies `right` first. */
export function multiplyMatrices(left: Matrix3, right: Matrix3): Matrix3 {
  const getRow = (row: number): [number, number, number] => {
    const [a, b, c] = left.slice(3 * row);
    const getEntry = (column: number): number =>
      a * right[column] + b * right[3 + column] + c * right[6 + column];
    return [getEntry(0), getEntry(1), getEntry(2)];
  };
  return [...getRow(0), ...getRow(1), ...getRow(2)];
}
