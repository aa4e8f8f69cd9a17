import { Fonts, Palettes } from "@lavina/mobile/src/constants";
import { peaks, towns } from "../../geography/landmarks";
import { pointOf } from "../land/surface";
import { createMemo } from "../memo";
import {
  contains,
  distanceM,
  grown,
  MODEL_BOX,
  overlaps,
  TILE_PX,
  toPoint,
  type Box,
  type Point,
} from "../plane";
import { randomAt } from "../random";
import {
  exactTop,
  NAME_REACH_M,
  summitNear,
  summitsIn,
  TOP_SEARCH_M,
} from "../touring/summits";
import { drawLabel, WIDEST_LABEL_PX, type Label } from "./lettering";
import { EDGE_M, INDEX_CONTOUR } from "./relief";
import { surfaceOf, surroundings, type Sheet } from "./sheet";
import { TOPO_STYLE } from "./styles";

const { ink } = Palettes.light;
const CONTOUR_INK = "#7C6140";

/** From here on, peaks' names move to generated summits, and towns have houses in place of a dot. */
const DETAIL_ZOOM = 12;

const namesByZoom = createMemo<Label[]>(20);

function boxOf({ text, point, sizePx, mark }: Label, pixelM: number): Box {
  const halfWidthM = (0.27 * sizePx * text.length + 5) * pixelM;
  const lineM = sizePx * pixelM;
  return {
    left: point.x - halfWidthM,
    right: point.x + halfWidthM,
    top: point.y - (mark ? 1.6 : 0.8) * lineM,
    bottom: point.y + (mark ? 0.4 : 0.8) * lineM,
  };
}

/** Chosen once for the whole map, so that neighbouring tiles agree. The better-known name wins its room. */
function namesAt({ zoom, pixelM }: Sheet): Label[] {
  return namesByZoom(zoom, () => {
    const placed: Label[] = [];
    for (const place of [...towns, ...peaks].sort(
      (a, b) => a.minZoom - b.minZoom,
    )) {
      if (place.minZoom > zoom) break;
      const name = { text: place.name, point: toPoint(place), color: ink };
      const label: Label = peaks.includes(place)
        ? {
            ...name,
            font: Fonts.medium,
            sizePx: zoom < DETAIL_ZOOM ? 12 : 14,
            mark: "peak",
          }
        : {
            ...name,
            font: Fonts.semibold,
            sizePx: Math.min(12 + zoom - place.minZoom, 18),
            mark: zoom < DETAIL_ZOOM ? "town" : undefined,
          };
      const box = boxOf(label, pixelM);
      if (!placed.some((other) => overlaps(box, boxOf(other, pixelM))))
        placed.push(label);
    }
    return placed;
  });
}

function hasFigures({ zoom, box }: Sheet): boolean {
  return zoom >= DETAIL_ZOOM && overlaps(box, grown(MODEL_BOX, -EDGE_M));
}

function namesOn(sheet: Sheet): Label[] {
  const near = grown(surroundings(sheet, WIDEST_LABEL_PX), NAME_REACH_M);
  return namesAt(sheet)
    .filter(({ point }) => contains(near, point))
    .flatMap((label) => {
      if (label.mark !== "peak" || sheet.zoom < DETAIL_ZOOM) return label;
      const summit = summitNear(label.point);
      return summit ? { ...label, point: exactTop(summit) } : [];
    });
}

function spotHeightsOn(sheet: Sheet): Label[] {
  if (!hasFigures(sheet)) return [];
  return summitsIn(grown(surroundings(sheet, 30), TOP_SEARCH_M))
    .map(exactTop)
    .map((top) => ({
      text: top.elevationM.toFixed(0),
      point: top,
      font: Fonts.medium,
      sizePx: 11,
      color: ink,
      mark: "peak",
      isBelow: true,
    }));
}

export function drawNames(sheet: Sheet): void {
  for (const label of [...spotHeightsOn(sheet), ...namesOn(sheet)])
    drawLabel(sheet, label);
}

/** A figure on a strong contour line, well inside the tile and clear of the given points. */
function contourFigure(sheet: Sheet, taken: Point[]): Label | undefined {
  const surface = surfaceOf(sheet);
  const intervalM = INDEX_CONTOUR * (TOPO_STYLE.contoursM[sheet.zoom] ?? 0);
  const inside = surroundings(sheet, -20);
  for (let attempt = 0; attempt < 600; attempt++) {
    const at = Math.floor(
      randomAt(sheet.box.left | 0, sheet.box.top | 0, attempt) * TILE_PX ** 2,
    );
    const point = pointOf(surface, at);
    const [heightM, east, south] = [
      surface.heightsM[at] ?? 0,
      surface.risesEast[at] ?? 0,
      surface.risesSouth[at] ?? 0,
    ];
    const lineM = Math.round(heightM / intervalM) * intervalM;
    const isOnLine =
      Math.abs(heightM - lineM) < 0.7 * Math.hypot(east, south) * sheet.pixelM;
    if (
      isOnLine &&
      lineM > 0 &&
      contains(inside, point) &&
      taken.every((other) => distanceM(other, point) > 60 * sheet.pixelM)
    )
      return {
        text: String(lineM),
        point,
        font: Fonts.medium,
        sizePx: 10.5,
        color: CONTOUR_INK,
        angle: Math.atan(-east / south),
      };
  }
  return undefined;
}

export function drawContourFigure(sheet: Sheet): void {
  if (!hasFigures(sheet)) return;
  const taken = [...spotHeightsOn(sheet), ...namesOn(sheet)];
  const figure = contourFigure(
    sheet,
    taken.map(({ point }) => point),
  );
  if (figure) drawLabel(sheet, figure);
}
