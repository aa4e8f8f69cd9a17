import {
  createCanvas,
  ImageData,
  PngFilter,
  type SKRSContext2D,
} from "@napi-rs/canvas";
import { HILLSIDE_ZOOM } from "../land/hillsides";
import { FINEST_ZOOM } from "../land/pyramid";
import { latticeOver, sampleSurface, type Surface } from "../land/surface";
import { createMemo } from "../memo";
import {
  boxOfTile,
  grown,
  isModelled,
  pixelSizeM,
  TILE_PX,
  type Box,
  type Point,
  type Tile,
} from "../plane";

/** One tile being drawn. */
export type Sheet = {
  pen: SKRSContext2D;
  zoom: number;
  box: Box;
  pixelM: number;
};
export type Stroke = { color: string; widthPx: number; dashPx?: number[] };

export const HALO = "rgba(255, 255, 255, 0.85)";

const ZEROS = new Float32Array(TILE_PX ** 2);
const BLANK = { heightsM: ZEROS, risesEast: ZEROS, risesSouth: ZEROS };

const canvas = createCanvas(TILE_PX, TILE_PX);
const layerCanvas = createCanvas(TILE_PX, TILE_PX);
const surfaces = createMemo<Surface>(24);

export function drawPng(
  tile: Tile,
  layers: ((sheet: Sheet) => void)[],
): Uint8Array<ArrayBuffer> {
  const output = canvas.getContext("2d");
  for (const [index, draw] of layers.entries()) {
    const pen = index === 0 ? output : layerCanvas.getContext("2d");
    pen.reset();
    draw({
      pen,
      zoom: tile.z,
      box: boxOfTile(tile),
      pixelM: pixelSizeM(tile.z),
    });
    if (index > 0) output.drawImage(layerCanvas, 0, 0);
  }
  return new Uint8Array(
    canvas.encodeSync("png", { compressionLevel: 1, filters: PngFilter.None }),
  );
}

/** The land under each pixel, shared by all layers of a tile. */
export function surfaceOf({ zoom, box }: Sheet): Surface {
  const lattice = latticeOver(box, TILE_PX);
  if (!isModelled(box)) return { ...lattice, ...BLANK };
  // Cells as large as the pixels would smooth the steepest slopes away.
  const modelZoom =
    zoom < HILLSIDE_ZOOM ? zoom : Math.min(zoom + 1, FINEST_ZOOM);
  return surfaces(`${zoom}/${box.left}/${box.top}/${modelZoom}`, () =>
    sampleSurface(lattice, modelZoom),
  );
}

/** What lies this close to the tile may reach into it. */
export function surroundings({ box, pixelM }: Sheet, marginPx: number): Box {
  return grown(box, marginPx * pixelM);
}

export function toPixel({ box, pixelM }: Sheet, { x, y }: Point): Point {
  return { x: (x - box.left) / pixelM, y: (y - box.top) / pixelM };
}

export function putPixels({ pen }: Sheet, rgba: ArrayBuffer): void {
  pen.putImageData(
    new ImageData(new Uint8ClampedArray(rgba), TILE_PX, TILE_PX),
    0,
    0,
  );
}

export function trace(sheet: Sheet, lines: Point[][]): void {
  sheet.pen.beginPath();
  for (const line of lines)
    line.forEach((point, index) => {
      const { x, y } = toPixel(sheet, point);
      if (index === 0) sheet.pen.moveTo(x, y);
      else sheet.pen.lineTo(x, y);
    });
}

/** Erases whatever lies outside the rings. */
export function keepInside(sheet: Sheet, rings: Point[][]): void {
  trace(sheet, rings);
  sheet.pen.rect(0, 0, TILE_PX, TILE_PX);
  sheet.pen.globalCompositeOperation = "destination-out";
  sheet.pen.fillStyle = "black";
  sheet.pen.fill("evenodd");
}

/** Draws the lines once with each stroke, the first one lowest. */
export function strokeLines(
  sheet: Sheet,
  lines: Point[][],
  ...strokes: Stroke[]
): void {
  const { pen } = sheet;
  trace(sheet, lines);
  pen.lineCap = pen.lineJoin = "round";
  for (const { color, widthPx, dashPx = [] } of strokes) {
    pen.strokeStyle = color;
    pen.lineWidth = widthPx;
    pen.setLineDash(dashPx);
    pen.stroke();
  }
  pen.setLineDash([]);
}
