import { Skia, VertexMode, type SkVertices } from '@shopify/react-native-skia';

import type { Point, Size } from '../core/geometry/types';
import type { Cell, CellGrid } from '../core/paint/cell-grid';
import type { MaskedCell } from '../core/paint/old-paints';

/**
 * The cells that a mask touches, as triangles in image pixels. No shader runs on the other cells, and
 * the costlier one for partly covered pixels runs on `edge` only. A part without cells is null.
 */
export interface MaskMesh {
  readonly interior: SkVertices | null;
  readonly edge: SkVertices | null;
  readonly edgeCells: readonly Cell[];
  /** 1 for each cell of either part, by cell index. */
  readonly isDrawnByCell: Uint8Array;
}

/** Two triangles for each horizontal run of `cells`, which are in row-major order. */
function triangulateCells(cells: readonly Cell[], cellSize: Size): SkVertices | null {
  const positions: Point[] = [];
  for (let index = 0; index < cells.length; index++) {
    const { row, column: firstColumn } = cells[index];
    while (cells[index + 1]?.row === row && cells[index + 1].column === cells[index].column + 1) index++;
    const [left, right] = [firstColumn * cellSize.width, (cells[index].column + 1) * cellSize.width].map(
      Math.round,
    );
    const [top, bottom] = [row * cellSize.height, (row + 1) * cellSize.height].map(Math.round);
    const [topRight, bottomLeft] = [
      { x: right, y: top },
      { x: left, y: bottom },
    ];
    positions.push({ x: left, y: top }, topRight, bottomLeft, topRight, { x: right, y: bottom }, bottomLeft);
  }
  return positions.length > 0 ? Skia.MakeVertices(VertexMode.Triangles, positions) : null;
}

/** `cellSize` is in image pixels. The caller disposes the result with `disposeMaskMesh`. */
export function createMaskMesh(grid: CellGrid, maskedCells: readonly MaskedCell[], cellSize: Size): MaskMesh {
  const { cells, width } = grid;
  const interiorCells = maskedCells.filter(({ coverage }) => coverage >= 1);
  // The reduced mask can miss a faint fringe, so the adjacent cells are drawn too.
  const isDrawnByCell = new Uint8Array(cells.length);
  for (const { index, column } of maskedCells) {
    const [start, end] = [index - (column > 0 ? 1 : 0), index + (column + 1 < width ? 2 : 1)];
    for (let offset = index < width ? 0 : -width; offset <= width; offset += width)
      isDrawnByCell.fill(1, start + offset, end + offset);
  }
  const isEdgeByCell = isDrawnByCell.slice();
  for (const { index } of interiorCells) isEdgeByCell[index] = 0;
  const edgeCells = cells.filter(({ index }) => isEdgeByCell[index]);
  return {
    interior: triangulateCells(interiorCells, cellSize),
    edge: triangulateCells(edgeCells, cellSize),
    edgeCells,
    isDrawnByCell,
  };
}

/** The number of edge cells of `mesh` in which `other` draws too. */
export function countSharedCells(mesh: MaskMesh, other: MaskMesh): number {
  return mesh.edgeCells.reduce((count, { index }) => count + other.isDrawnByCell[index], 0);
}

export function disposeMaskMesh({ interior, edge }: MaskMesh): void {
  interior?.dispose();
  edge?.dispose();
}
