import { GRID_SIDE_CELLS, type ElevationGrid } from "@lavina/domain";

const CELLS = GRID_SIDE_CELLS ** 2;
/** "LVG1" */
const GRID_START = [0x4c, 0x56, 0x47, 0x31];
const SLOPES_AT = GRID_START.length + 2 * CELLS;

const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** "IEND" and its checksum. */
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function hasAt(bytes: Uint8Array, offset: number, mark: number[]): boolean {
  return mark.every((byte, index) => bytes[offset + index] === byte);
}

/** False for a login page, and for an image that was cut off. */
export function isWholeImage(bytes: Uint8Array): boolean {
  return (
    hasAt(bytes, 0, PNG_START) &&
    hasAt(bytes, bytes.length - PNG_END.length, PNG_END)
  );
}

export function isWholeGrid(bytes: Uint8Array): boolean {
  return bytes.length === SLOPES_AT + CELLS && hasAt(bytes, 0, GRID_START);
}

/** Null unless `bytes` is a whole grid file. */
export function decodeGrid(bytes: Uint8Array): ElevationGrid | null {
  if (!isWholeGrid(bytes)) return null;
  // The copy aligns the 16-bit view. Like the file, every supported CPU is little-endian.
  const { buffer } = new Uint8Array(bytes);
  return {
    elevationsM: new Int16Array(buffer, GRID_START.length, CELLS),
    slopesDeg: new Uint8Array(buffer, SLOPES_AT, CELLS),
  };
}

/** The method and path of a tile or grid request, for a failure message. Tile numbers reveal a position. */
export function describeFileRequest(url: string): string {
  const path = url.replace(/^\w+:\/\/[^/]+/, "");
  return `GET ${path.replace(/\/\d+\/\d+\/\d+\./, "/{z}/{x}/{y}.")}`;
}
