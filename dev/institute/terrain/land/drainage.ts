import { peaks } from "../../geography/landmarks";
import { lazy } from "../memo";
import {
  boxOfPoints,
  contains,
  distanceM,
  grown,
  MODEL_BOX,
  toPoint,
  type Box,
  type Point,
} from "../plane";
import { randomAt } from "../random";
import { midway, rivers, winding, type Course, type Spot } from "./courses";
import { crestAt } from "./crest";
import { shores } from "./waters";

// Side valleys grow uphill from the rivers and shores, over a lattice of scattered nodes.

export type Stream = Course & { catchmentKm2: number };

const { ceil, floor, max, min, sqrt } = Math;
const { left, top, right, bottom } = MODEL_BOX;

export const SMALLEST_STREAM_KM2 = 4;
export const WIDEST_STREAM_FLOOR_M = 600;

const STEP_M = 1250;
const COLUMNS = ceil((right - left) / STEP_M);
const ROWS = ceil((bottom - top) / STEP_M);
const NODES = COLUMNS * ROWS;
const NONE = -1;
const SEED = 10;
/** A mouth that lies this much higher starts to grow one turn later. */
const TURN_M = 50;
const SLOWEST_STEP_TURNS = 27;
const PEAK_STEP_TURNS = 200;
const NODE_KM2 = (STEP_M / 1000) ** 2;
const PEAK_CLEARANCE_M = 1500;

function nodesIn(box: Box): number[] {
  const nodes: number[] = [];
  const lastRow = min(floor((box.bottom - top) / STEP_M), ROWS - 1);
  const lastColumn = min(floor((box.right - left) / STEP_M), COLUMNS - 1);
  for (let row = max(floor((box.top - top) / STEP_M), 0); row <= lastRow; row++)
    for (
      let column = max(floor((box.left - left) / STEP_M), 0);
      column <= lastColumn;
      column++
    )
      nodes.push(row * COLUMNS + column);
  return nodes;
}

function scattered(node: number): Point {
  return {
    x: left + ((node % COLUMNS) + 0.1 + 0.8 * randomAt(node, 0, SEED)) * STEP_M,
    y:
      top +
      (floor(node / COLUMNS) + 0.1 + 0.8 * randomAt(node, 1, SEED)) * STEP_M,
  };
}

function findMouths(): Map<number, Spot> {
  const mouths = new Map<number, Spot>();
  for (const { spots } of [...rivers(), ...shores()])
    for (const spot of winding(spots, STEP_M, 0))
      if (contains(MODEL_BOX, spot))
        mouths.set(
          floor((spot.y - top) / STEP_M) * COLUMNS +
            floor((spot.x - left) / STEP_M),
          spot,
        );
  return mouths;
}

/** Gives each node the one it drains to. `order` lists every node after that one. */
function grow(mouths: Map<number, Spot>): {
  downstream: Int32Array;
  order: number[];
} {
  const delays = new Uint8Array(NODES);
  for (let node = 0; node < NODES; node++)
    delays[node] = 1 + SLOWEST_STEP_TURNS * randomAt(node, 2, SEED) ** 2;
  for (const peak of peaks.map(toPoint))
    for (const node of nodesIn(grown(boxOfPoints([peak]), PEAK_CLEARANCE_M)))
      if (distanceM(scattered(node), peak) < PEAK_CLEARANCE_M)
        delays[node] = PEAK_STEP_TURNS;

  const downstream = new Int32Array(NODES).fill(NONE);
  const isReached = new Uint8Array(NODES);
  const turns: number[][] = [];
  for (const [node, { elevationM }] of mouths) {
    isReached[node] = 1;
    (turns[floor(elevationM / TURN_M)] ??= []).push(node);
  }
  const order: number[] = [];
  for (let turn = 0; turn < turns.length; turn++)
    for (const node of turns[turn] ?? []) {
      const column = node % COLUMNS;
      const lastEast = column < COLUMNS - 1 ? 1 : 0;
      for (let south = -1; south <= 1; south++)
        for (let east = column > 0 ? -1 : 0; east <= lastEast; east++) {
          const next = node + south * COLUMNS + east;
          if (next < 0 || next >= NODES || isReached[next]) continue;
          const delay = (delays[next] ?? 0) * sqrt(east * east + south * south);
          isReached[next] = 1;
          downstream[next] = node;
          order.push(next);
          (turns[turn + ceil(delay)] ??= []).push(next);
        }
    }
  return { downstream, order };
}

const network = lazy(() => {
  const mouths = findMouths();
  const { downstream, order } = grow(mouths);
  const drained = new Int32Array(NODES).fill(1);
  const mainSource = new Int32Array(NODES).fill(NONE);
  for (const node of order.reverse()) {
    const below = downstream[node] ?? NONE;
    const rival = mainSource[below] ?? NONE;
    drained[below] = (drained[below] ?? 0) + (drained[node] ?? 0);
    if (rival === NONE || (drained[node] ?? 0) > (drained[rival] ?? 0))
      mainSource[below] = node;
  }
  return { downstream, drained, mainSource, spots: mouths };
});

/** A stream climbs towards the crest, and the less water it carries, the more steeply. */
function spotOf(node: number): Spot {
  const { downstream, drained, spots } = network();
  const known = spots.get(node);
  if (known) return known;
  const below = spotOf(downstream[node] ?? NONE);
  const point = scattered(node);
  const headroomM = max(0.82 * crestAt(point.x, point.y) - below.elevationM, 0);
  const share = (distanceM(point, below) / 2300) * (drained[node] ?? 1) ** -0.6;
  const spot = {
    x: point.x,
    y: point.y,
    elevationM: below.elevationM + headroomM * min(share, 0.6),
  };
  spots.set(node, spot);
  return spot;
}

/** The streams that may touch the box and drain at least that area. */
export function streamsIn(box: Box, leastKm2: number): Stream[] {
  const { downstream, drained, mainSource } = network();
  const streams: Stream[] = [];
  for (const node of nodesIn(grown(box, 2 * STEP_M))) {
    const below = downstream[node] ?? NONE;
    const catchmentKm2 = (drained[node] ?? 0) * NODE_KM2;
    if (below === NONE || catchmentKm2 < leastKm2) continue;
    const further = downstream[below] ?? NONE;
    const from = spotOf(node);
    const to = spotOf(below);
    const bend = midway(
      spotOf(mainSource[node] ?? node),
      from,
      to,
      further === NONE ? to : spotOf(further),
      0.08,
    );
    const spots = [from, bend, to];

    streams.push({
      spots,
      box: boxOfPoints(spots),
      floorWidthM: min(16 * sqrt(catchmentKm2), WIDEST_STREAM_FLOOR_M),
      catchmentKm2,
    });
  }
  return streams;
}
