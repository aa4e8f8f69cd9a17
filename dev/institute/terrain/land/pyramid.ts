import { createMemo } from "../memo";
import { eroded, type Erosion } from "./erosion";
import { HILLSIDE_ZOOM, hillsides } from "./hillsides";
import { emptyPatch, padded, type Patch, type Window } from "./patch";
import { flood } from "./waters";

// Each zoom doubles the one above it and erodes it a little more.

const { floor, max, min } = Math;

/** Cells of 13 m. */
export const FINEST_ZOOM = 13;

const BLOCK_CELLS = 64;
const EROSION: Record<number, Erosion> = {
  10: { spacing: 11, depth: 0.85, retreat: 0.5, roughFrom: 0.01 },
  11: { spacing: 10, depth: 0.55, retreat: 0.9, roughFrom: 0.2 },
  12: { spacing: 9, depth: 0.36, retreat: 0.9, roughFrom: 0.6 },
  13: { spacing: 8, depth: 0.24, retreat: 0.8, roughFrom: 0.8 },
};

/** 32 KB each. */
const blocks = createMemo<Patch>(1200);

function enlarge(
  coarse: Patch,
  fine: Patch,
  field: "heightsM" | "ruggedness",
): void {
  const from = coarse[field];
  const to = fine[field];
  for (let line = 0; line < fine.size; line++) {
    const row = fine.row + line;
    const start = ((row >> 1) - coarse.row) * coarse.size - coarse.column;
    const vertical = row & 1 ? coarse.size : -coarse.size;
    for (let cell = 0; cell < fine.size; cell++) {
      const column = fine.column + cell;
      const at = start + (column >> 1);
      const beside = column & 1 ? at + 1 : at - 1;
      to[line * fine.size + cell] =
        (9 * (from[at] ?? 0) +
          3 * ((from[beside] ?? 0) + (from[at + vertical] ?? 0)) +
          (from[beside + vertical] ?? 0)) /
        16;
    }
  }
}

function doubled(window: Window): Patch {
  const { zoom, column, row, size } = window;
  const coarse = readPatch({
    zoom: zoom - 1,
    column: (column >> 1) - 1,
    row: (row >> 1) - 1,
    size: (size >> 1) + 3,
  });
  const fine = emptyPatch(window);
  enlarge(coarse, fine, "heightsM");
  enlarge(coarse, fine, "ruggedness");
  return fine;
}

function makeBlock(window: Window): Patch {
  const erosion = EROSION[window.zoom];
  const shape = window.zoom > HILLSIDE_ZOOM ? doubled : hillsides;
  const block = erosion
    ? eroded(shape(padded(window, 1)), erosion)
    : shape(window);
  flood(block);
  return block;
}

/** Any square of the model. A cell has the same value whichever square it is read in. */
export function readPatch(window: Window): Patch {
  const patch = emptyPatch(window);
  const { zoom, column, row, size } = window;
  const blockStart = (cell: number): number =>
    floor(cell / BLOCK_CELLS) * BLOCK_CELLS;
  for (let top = blockStart(row); top < row + size; top += BLOCK_CELLS)
    for (
      let left = blockStart(column);
      left < column + size;
      left += BLOCK_CELLS
    ) {
      const block = blocks(`${zoom}/${left}/${top}`, () =>
        makeBlock({ zoom, column: left, row: top, size: BLOCK_CELLS }),
      );
      const east = min(column + size, left + BLOCK_CELLS);
      const south = min(row + size, top + BLOCK_CELLS);
      for (let y = max(row, top); y < south; y++)
        for (let x = max(column, left); x < east; x++) {
          const from = (y - top) * BLOCK_CELLS + x - left;
          const to = (y - row) * size + x - column;
          patch.heightsM[to] = block.heightsM[from] ?? 0;
          patch.ruggedness[to] = block.ruggedness[from] ?? 0;
        }
    }
  return patch;
}
