export interface CutEdge {
  readonly first: number;
  readonly second: number;
  /** The penalty for choosing `first` without `second`. */
  readonly capacity: number;
  /** The penalty for choosing `second` without `first`. */
  readonly reverseCapacity: number;
}

interface FlowNode {
  /** Positive while the node can send flow, negative while it can absorb flow. */
  supply: number;
  readonly arcs: FlowArc[];
  incomingArc: FlowArc | null;
  searchId: number;
  isOnSourceSide: boolean;
}

interface FlowArc {
  readonly head: FlowNode;
  readonly capacity: number;
  residual: number;
  reverse: FlowArc;
}

/** Breadth-first search for a node that absorbs flow. If there is none, every visited node is on the source side. */
function findSink(source: FlowNode, searchId: number): FlowNode | null {
  const queue = [source];
  source.searchId = searchId;
  source.incomingArc = null;
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const { arcs } = queue[queueIndex];
    for (let arcIndex = 0; arcIndex < arcs.length; arcIndex++) {
      const arc = arcs[arcIndex];
      const { head } = arc;
      if (arc.residual <= 0 || head.searchId === searchId || head.isOnSourceSide) continue;
      head.searchId = searchId;
      head.incomingArc = arc;
      if (head.supply < 0) return head;
      queue.push(head);
    }
  }
  for (const node of queue) node.isOnSourceSide = true;
  return null;
}

function augmentPath(source: FlowNode, sink: FlowNode, usedArcs: FlowArc[]): void {
  let flow = Math.min(source.supply, -sink.supply);
  for (let arc = sink.incomingArc; arc; arc = arc.reverse.head.incomingArc)
    flow = Math.min(flow, arc.residual);
  for (let arc = sink.incomingArc; arc; arc = arc.reverse.head.incomingArc) {
    usedArcs.push(arc);
    arc.residual -= flow;
    arc.reverse.residual += flow;
  }
  source.supply -= flow;
  sink.supply += flow;
}

/** Returns, for each node, whether it is in the set that maximizes its `gains` minus the capacity of the cut edges. */
export type CutSolver = (gains: readonly number[]) => boolean[];

/** Builds the flow network once, because that takes longer than solving it. */
export function createCutSolver(nodeCount: number, edges: readonly CutEdge[]): CutSolver {
  const nodes = Array.from({ length: nodeCount }, (): FlowNode => ({
    supply: 0,
    arcs: [],
    incomingArc: null,
    searchId: 0,
    isOnSourceSide: false,
  }));
  for (const { first, second, capacity, reverseCapacity } of edges) {
    const forward: FlowArc = { head: nodes[second], capacity, residual: capacity, reverse: null! };
    forward.reverse = {
      head: nodes[first],
      capacity: reverseCapacity,
      residual: reverseCapacity,
      reverse: forward,
    };
    nodes[first].arcs.push(forward);
    nodes[second].arcs.push(forward.reverse);
  }
  let searchId = 0;

  return function findMinimumCut(gains) {
    const usedArcs: FlowArc[] = [];
    nodes.forEach((node, index) => {
      node.supply = gains[index];
      node.isOnSourceSide = false;
    });
    for (const source of nodes) {
      while (source.supply > 0 && !source.isOnSourceSide) {
        const sink = findSink(source, ++searchId);
        if (sink) augmentPath(source, sink, usedArcs);
      }
    }
    for (const arc of usedArcs) {
      arc.residual = arc.capacity;
      arc.reverse.residual = arc.reverse.capacity;
    }
    return nodes.map(({ isOnSourceSide }) => isOnSourceSide);
  };
}
