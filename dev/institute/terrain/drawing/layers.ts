import { type TileLayer, type TopoCountry } from "@lavina/domain";
import { Palettes } from "@lavina/mobile/src/constants";
import type { Tile } from "../plane";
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
  strokeLines,
  surroundings,
  type Sheet,
} from "./sheet";
import { drawSlope } from "./slope";
import { BASE_STYLE, TOPO_STYLE } from "./styles";

export type TileOrder = {
  /** Bottom first. */
  layers: TileLayer[];
  tile: Tile;
  countries: TopoCountry[];
};

/** Dashes are in line widths. */
const ROUTE_STYLES = {
  ski: { color: Palettes.light.accent, dash: [] },
  snowshoe: { color: "#0B7A6B", dash: [1.8, 2.4] },
};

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
  layers,
  tile,
  countries,
}: TileOrder): Uint8Array<ArrayBuffer> {
  return drawPng(
    tile,
    layers.map((layer) => (sheet) => PAINTERS[layer](sheet, countries)),
  );
}
