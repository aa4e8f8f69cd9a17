import { slopeClassOf, type TileLayer, type TopoCountry } from "@lavina/domain";
import { Palettes, SlopeColors } from "@lavina/mobile/src/constants";
import { slopesDegOf } from "../land/surface";
import { TILE_PX, type Tile } from "../plane";
import { topoRingsAround } from "../topoCoverage";
import { routesIn } from "../touring/network";
import type { RouteKind } from "../touring/wayfinding";
import { drawBorders, drawWater } from "./features";
import { drawHouses } from "./houses";
import { drawContourFigure, drawNames } from "./labels";
import { drawRelief } from "./relief";
import {
  drawPng,
  HALO,
  keepInside,
  putPixels,
  strokeLines,
  surfaceOf,
  surroundings,
  type Sheet,
} from "./sheet";
import { BASE_STYLE, TOPO_STYLE } from "./styles";

export type TileOrder = {
  layer: TileLayer;
  tile: Tile;
  countries: TopoCountry[];
};

const SLOPE_ALPHA = "84";
/** Dashes are in line widths. */
const ROUTE_STYLES = {
  ski: { color: Palettes.light.accent, dash: [] },
  snowshoe: { color: "#5B2C9F", dash: [1.8, 2.4] },
};

/** The RGBA bytes for each whole degree. */
const PIXEL_BY_DEGREE = new Int32Array(90).map((_, degrees) => {
  const slopeClass = slopeClassOf(degrees);
  return slopeClass === "under30"
    ? 0
    : parseInt(SlopeColors[slopeClass].slice(1) + SLOPE_ALPHA, 16);
});

function drawBase(sheet: Sheet): void {
  drawRelief(sheet, BASE_STYLE);
  drawHouses(sheet, "#B4BDC7");
  drawWater(sheet);
  drawBorders(sheet);
  drawNames(sheet);
}

function drawTopo(sheet: Sheet, countries: TopoCountry[]): void {
  drawRelief(sheet, TOPO_STYLE);
  drawHouses(sheet, Palettes.light.muted);
  drawWater(sheet);
  drawBorders(sheet);
  drawContourFigure(sheet);
  drawNames(sheet);
  keepInside(sheet, topoRingsAround(surroundings(sheet, 2), countries));
}

function drawSlope(sheet: Sheet): void {
  const pixels = new DataView(new ArrayBuffer(4 * TILE_PX ** 2));
  const slopesDeg = slopesDegOf(surfaceOf(sheet));
  for (let at = 0; at < slopesDeg.length; at++)
    pixels.setInt32(
      4 * at,
      PIXEL_BY_DEGREE[Math.floor(slopesDeg[at] ?? 0)] ?? 0,
    );
  putPixels(sheet, pixels.buffer);
}

function drawRoutes(sheet: Sheet, kind: RouteKind): void {
  const lines = routesIn(surroundings(sheet, 4), kind);
  const widthPx = Math.min(1.1 + 0.5 * (sheet.zoom - 10), 3.2);
  const { color, dash } = ROUTE_STYLES[kind];
  const dashPx = dash.map((widths) => widths * widthPx);
  strokeLines(
    sheet,
    lines,
    { color: HALO, widthPx: 1.8 * widthPx, dashPx },
    { color, widthPx, dashPx },
  );
}

const PAINTERS: Record<
  TileLayer,
  (sheet: Sheet, countries: TopoCountry[]) => void
> = {
  base: drawBase,
  topo: drawTopo,
  slope: drawSlope,
  skiRoutes: (sheet) => drawRoutes(sheet, "ski"),
  snowshoeRoutes: (sheet) => drawRoutes(sheet, "snowshoe"),
};

export function drawTile({
  layer,
  tile,
  countries,
}: TileOrder): Uint8Array<ArrayBuffer> {
  return drawPng(tile, (sheet) => PAINTERS[layer](sheet, countries));
}
