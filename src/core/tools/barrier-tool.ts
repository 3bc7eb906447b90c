import { castDraft } from 'immer';

import type { SelectionBarrier } from '../design/types';
import { computeSegmentDistance } from '../geometry/polyline';
import type { ImagePoint } from '../geometry/types';
import { HANDLE_HIT_RADIUS, type PointerInput } from './pointer';
import { getActiveRequest, recomputeSelection } from './selection-adjustment';
import type { Tool, ToolGuide, ToolHost } from './types';
import { snapToImage, startVertexDrag, VertexDrag } from './vertex-editor';

function getEndpoints(barriers: readonly SelectionBarrier[]): ImagePoint[] {
  return barriers.flatMap(({ start, end }) => [start, end]);
}

function pairEndpoints(endpoints: readonly ImagePoint[]): SelectionBarrier[] {
  return endpoints.flatMap((start, index) => (index % 2 === 0 ? [{ start, end: endpoints[index + 1] }] : []));
}

/** A drag draws a barrier or moves an endpoint, and a tap removes a barrier. The last selection follows. */
export class BarrierTool implements Tool {
  private drag: VertexDrag | null = null;

  constructor(private readonly host: ToolHost) {}

  async handlePointer(input: PointerInput): Promise<void> {
    const { drag, host } = this;
    const { barriers } = host.getContent();
    if (input.phase === 'down') {
      const endpoints = getEndpoints(barriers);
      const point = snapToImage(input.point, host.imageSize, input.scale);
      this.drag =
        startVertexDrag(endpoints, [], input, host.imageSize) ??
        new VertexDrag([...endpoints, point, point], endpoints.length + 1, input, host.imageSize);
      return;
    }
    drag?.moveVertex(input);
    if (input.phase === 'move') return;
    this.drag = null;
    if (!drag || input.phase === 'cancel') return;
    if (drag.hasMoved) {
      await this.commitBarriers(pairEndpoints(drag.points));
      return;
    }
    const tappedBarrier = barriers.find(
      ({ start, end }) => computeSegmentDistance(input.point, start, end) * input.scale <= HANDLE_HIT_RADIUS,
    );
    if (tappedBarrier) await this.commitBarriers(barriers.filter((barrier) => barrier !== tappedBarrier));
  }

  getGuide(): ToolGuide {
    const handles = this.drag?.points ?? getEndpoints(this.host.getContent().barriers);
    return { handles, barriers: pairEndpoints(handles), magnifiedPoint: this.drag?.vertex };
  }

  private async commitBarriers(barriers: readonly SelectionBarrier[]): Promise<void> {
    const request = getActiveRequest(this.host);
    const updateSelection = request && (await recomputeSelection(this.host, request, { barriers }));
    this.host.updateContent((content) => {
      content.barriers = castDraft(barriers);
      updateSelection?.(content);
    });
  }
}
