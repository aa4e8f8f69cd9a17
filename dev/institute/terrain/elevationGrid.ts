import { FINEST_ZOOM } from "./land/pyramid";
import { latticeOver, sampleSurface, slopesDegOf } from "./land/surface";
import { boxOfTile, isModelled, type Tile } from "./plane";

const MAGIC = "LVG1";
const CELLS = 128;
const NO_ELEVATION = -32768;
const NO_SLOPE = 255;

/**
 * The spline is steepest at or very near the corners of the model's cells,
 * so each cell of the grid is searched at all of those on and inside its edge.
 */
function steepestSlopesDeg(tile: Tile): Uint8Array {
  const { left, top, right } = boxOfTile(tile);
  const steps = Math.max(2 ** (FINEST_ZOOM + 1 - tile.z), 2);
  const size = CELLS * steps + 1;
  const lattice = {
    first: { x: left, y: top },
    stepM: (right - left) / (size - 1),
    size,
  };
  const slopesDeg = slopesDegOf(sampleSurface(lattice, FINEST_ZOOM));
  return new Uint8Array(CELLS ** 2).map((_, cell) => {
    const corner = (Math.floor(cell / CELLS) * size + (cell % CELLS)) * steps;
    let steepestDeg = 0;
    for (let south = 0; south <= steps; south++)
      for (let east = 0; east <= steps; east++)
        steepestDeg = Math.max(
          steepestDeg,
          slopesDeg[corner + south * size + east] ?? 0,
        );
    return Math.floor(steepestDeg);
  });
}

export function elevationGrid(tile: Tile): Uint8Array<ArrayBuffer> {
  const slopesStart = MAGIC.length + 2 * CELLS ** 2;
  const bytes = Buffer.alloc(slopesStart + CELLS ** 2, NO_SLOPE);
  bytes.write(MAGIC, "ascii");
  const heightsM = isModelled(boxOfTile(tile))
    ? sampleSurface(latticeOver(boxOfTile(tile), CELLS), FINEST_ZOOM).heightsM
    : null;
  for (let cell = 0; cell < CELLS ** 2; cell++)
    bytes.writeInt16LE(
      Math.round(heightsM?.[cell] ?? NO_ELEVATION),
      MAGIC.length + 2 * cell,
    );
  if (heightsM) bytes.set(steepestSlopesDeg(tile), slopesStart);
  return bytes;
}
