export type Tile = { z: number; x: number; y: number };

/**
 * Any set of tiles, as runs along the rows of the map: the ascending keys at which a run starts,
 * ends (exclusive), the next starts, and so on. Work grows with the rows, not with the tiles.
 */
export type TileSet = readonly number[];

/** The tiles from `x` up to, but not including, `endX`. */
export type TileRun = Tile & { endX: number };

export const NO_TILES: TileSet = [];

// Wider than the world at zoom 16, so that no run reaches into the next row.
const ROW_KEYS = 100_000;
const ZOOM_KEYS = ROW_KEYS * ROW_KEYS;

function keyOf(z: number, x: number, y: number): number {
  return z * ZOOM_KEYS + y * ROW_KEYS + x;
}

/** The runs may overlap and come in any order. */
export function tileSetOf(runs: TileRun[]): TileSet {
  const sorted = [...runs].sort((a, b) => a.z - b.z || a.y - b.y || a.x - b.x);
  const edges: number[] = [];
  let reached = -1;
  for (const { z, x, y, endX } of sorted) {
    const start = keyOf(z, x, y);
    const end = start + endX - x;
    if (start > reached) edges.push(start, end);
    else if (end > reached) edges[edges.length - 1] = end;
    reached = Math.max(reached, end);
  }
  return edges;
}

export function runsOf(set: TileSet): TileRun[] {
  const runs: TileRun[] = [];
  for (let index = 0; index < set.length; index += 2) {
    const start = set[index] ?? 0;
    runs.push({
      z: Math.floor(start / ZOOM_KEYS),
      y: Math.floor((start % ZOOM_KEYS) / ROW_KEYS),
      x: start % ROW_KEYS,
      endX: (set[index + 1] ?? 0) % ROW_KEYS,
    });
  }
  return runs;
}

export function collectTiles(tiles: Tile[]): TileSet {
  return tileSetOf(tiles.map((tile) => ({ ...tile, endX: tile.x + 1 })));
}

export function listTiles(set: TileSet): Tile[] {
  return runsOf(set).flatMap(({ z, x, y, endX }) =>
    Array.from({ length: endX - x }, (_, step) => ({ z, x: x + step, y })),
  );
}

export function sizeOf(set: TileSet): number {
  let size = 0;
  for (let index = 0; index < set.length; index += 2)
    size += (set[index + 1] ?? 0) - (set[index] ?? 0);
  return size;
}

/** How many edges lie at or before a key. If that is odd, the key is in the set. */
function edgesUpTo(set: TileSet, key: number): number {
  let low = 0;
  let high = set.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((set[middle] ?? 0) <= key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function hasTile(set: TileSet, { z, x, y }: Tile): boolean {
  return edgesUpTo(set, keyOf(z, x, y)) % 2 === 1;
}

/** Looks each run of `set` up in `other`, so a large `other` costs next to nothing. */
function clip(set: TileSet, other: TileSet, keepsInside: boolean): TileSet {
  const edges: number[] = [];
  for (let index = 0; index < set.length; index += 2) {
    let from = set[index] ?? 0;
    const end = set[index + 1] ?? 0;
    for (let edge = edgesUpTo(other, from); from < end; edge++) {
      const to = Math.min(other[edge] ?? end, end);
      if ((edge % 2 === 1) === keepsInside) edges.push(from, to);
      from = to;
    }
  }
  return edges;
}

export function tilesWithin(set: TileSet, other: TileSet): TileSet {
  return clip(set, other, true);
}

export function tilesOutside(set: TileSet, other: TileSet): TileSet {
  return other.length === 0 ? set : clip(set, other, false);
}

function mergeTwo(a: TileSet, b: TileSet): TileSet {
  if (a.length === 0 || b.length === 0) return a.length === 0 ? b : a;
  const edges: number[] = [];
  let reached = -1;
  for (let inA = 0, inB = 0; inA < a.length || inB < b.length;) {
    const isANext = (a[inA] ?? Infinity) <= (b[inB] ?? Infinity);
    const start = (isANext ? a[inA++] : b[inB++]) ?? 0;
    const end = (isANext ? a[inA++] : b[inB++]) ?? 0;
    if (start > reached) edges.push(start, end);
    else if (end > reached) edges[edges.length - 1] = end;
    reached = Math.max(reached, end);
  }
  return edges;
}

export function uniteTiles(sets: TileSet[]): TileSet {
  if (sets.length < 2) return sets[0] ?? NO_TILES;
  const half = sets.length >> 1;
  return mergeTwo(
    uniteTiles(sets.slice(0, half)),
    uniteTiles(sets.slice(half)),
  );
}

export function areSameTiles(a: TileSet, b: TileSet): boolean {
  return a.length === b.length && a.every((edge, index) => edge === b[index]);
}

export function tilesAtZoom(set: TileSet, zoom: number): TileSet {
  return tilesWithin([keyOf(zoom, 0, 0), keyOf(zoom + 1, 0, 0)], set);
}

export function getTilesUpToZoom(set: TileSet, zoom: number): TileSet {
  return tilesWithin([0, keyOf(zoom + 1, 0, 0)], set);
}

/** Lowest zoom first, then from the north-west. */
export function firstTiles(set: TileSet, count: number): TileSet {
  const edges: number[] = [];
  for (
    let index = 0, left = count;
    index < set.length && left > 0;
    index += 2
  ) {
    const start = set[index] ?? 0;
    const length = Math.min((set[index + 1] ?? 0) - start, left);
    edges.push(start, start + length);
    left -= length;
  }
  return edges;
}
