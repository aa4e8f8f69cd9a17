import { shapeContains, type MultiPolygon, type Position } from "./shapes";

/** Positions are rounded to this precision when they are read. */
const STEPS_PER_DEGREE = 1e5;
/** Exceeds the range of a sum of two latitudes, in steps. */
const KEY_STRIDE = 2 ** 26;

type Vertex = { key: number; position: Position };
type Edge = { from: Vertex; to: Vertex };

function toVertex(position: Position): Vertex {
  const key =
    Math.round(position[0] * STEPS_PER_DEGREE) * KEY_STRIDE +
    Math.round(position[1] * STEPS_PER_DEGREE);
  return { key, position };
}

/** The edges that occur in only one of the rings. */
function findOuterEdges(rings: Position[][]): Edge[] {
  // The sum of two vertex keys encodes an edge's midpoint, whichever way the edge runs.
  const edgesByMidpoint = new Map<number, Edge>();
  for (const ring of rings) {
    let from: Vertex | undefined;
    for (const to of ring.map(toVertex)) {
      if (from && from.key !== to.key) {
        const isShared = edgesByMidpoint.delete(from.key + to.key);
        if (!isShared) edgesByMidpoint.set(from.key + to.key, { from, to });
      }
      from = to;
    }
  }
  return [...edgesByMidpoint.values()];
}

function joinIntoRings(edges: Edge[]): Position[][] {
  const edgesByVertex = new Map<number, Edge[]>();
  function addEdge({ key }: Vertex, edge: Edge): void {
    const adjacentEdges = edgesByVertex.get(key);
    if (adjacentEdges) adjacentEdges.push(edge);
    else edgesByVertex.set(key, [edge]);
  }
  for (const edge of edges) {
    addEdge(edge.from, edge);
    addEdge(edge.to, edge);
  }

  const unvisited = new Set(edges);
  const isUnvisited = (edge: Edge): boolean => unvisited.has(edge);
  const rings: Position[][] = [];
  for (const firstEdge of unvisited) {
    let vertex = firstEdge.from;
    let edge: Edge | undefined = firstEdge;
    const ring = [vertex.position];
    while (edge) {
      unvisited.delete(edge);
      vertex = edge.from.key === vertex.key ? edge.to : edge.from;
      ring.push(vertex.position);
      edge = edgesByVertex.get(vertex.key)?.find(isUnvisited);
    }
    rings.push(ring);
  }
  return rings;
}

/** Rings may touch at a vertex, so the test point is the midpoint of an edge. */
function isInside([from, to]: Position[], outerRing: Position[]): boolean {
  if (!from || !to) return false;
  return shapeContains(
    { type: "MultiPolygon", coordinates: [[outerRing]] },
    { lon: (from[0] + to[0]) / 2, lat: (from[1] + to[1]) / 2 },
  );
}

/** A ring inside an odd number of others is a hole of the innermost one. */
function nestRings(rings: Position[][]): Position[][][] {
  const nodes = rings.map((ring) => ({
    ring,
    ancestors: rings.filter((other) => other !== ring && isInside(ring, other)),
  }));
  return nodes
    .filter(({ ancestors }) => ancestors.length % 2 === 0)
    .map((outer) => {
      const holes = nodes.filter(
        ({ ancestors }) =>
          ancestors.length === outer.ancestors.length + 1 &&
          ancestors.includes(outer.ring),
      );
      return [outer, ...holes].map(({ ring }) => ring);
    });
}

/**
 * The union of shapes whose common borders have the same vertices, as warning regions do. It runs
 * at launch, in linear time, where a general polygon union would be too slow.
 */
export function mergeShapes(shapes: MultiPolygon[]): MultiPolygon {
  const rings = shapes.flatMap((shape) => shape.coordinates.flat());
  return {
    type: "MultiPolygon",
    coordinates: nestRings(joinIntoRings(findOuterEdges(rings))),
  };
}
