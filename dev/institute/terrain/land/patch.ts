import { pixelSizeM, type Box } from "../plane";

/** A square of cells, each as large as a pixel of that zoom. */
export type Window = {
  zoom: number;
  column: number;
  row: number;
  size: number;
};

export type Patch = Window & {
  heightsM: Float32Array;
  /** How deeply gullies may cut: 0 on valley floors, about 1 among rocks. */
  ruggedness: Float32Array;
};

export function emptyPatch({ zoom, column, row, size }: Window): Patch {
  return {
    zoom,
    column,
    row,
    size,
    heightsM: new Float32Array(size * size),
    ruggedness: new Float32Array(size * size),
  };
}

export function padded(
  { zoom, column, row, size }: Window,
  cells: number,
): Window {
  return {
    zoom,
    column: column - cells,
    row: row - cells,
    size: size + 2 * cells,
  };
}

export function boxOfWindow({ zoom, column, row, size }: Window): Box {
  const cellM = pixelSizeM(zoom);
  return {
    left: column * cellM,
    top: row * cellM,
    right: (column + size) * cellM,
    bottom: (row + size) * cellM,
  };
}
