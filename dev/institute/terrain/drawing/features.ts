import { Palettes } from "@lavina/mobile/src/constants";
import { FINEST_BEND_M, riverLinesIn, winding } from "../land/courses";
import { SMALLEST_STREAM_KM2, streamsIn } from "../land/drainage";
import { waters } from "../land/waters";
import { lazy } from "../memo";
import { boxOfPoints, overlaps, thinnedOutside, toPoints } from "../plane";
import { countries } from "../topoCoverage";
import { strokeLines, surroundings, type Sheet } from "./sheet";

const STREAM = "#74AEDD";
const FIRST_RIVER_ZOOM = 7;
const FIRST_STREAM_ZOOM = 10;

const borders = lazy(() =>
  countries()
    .borders.map(toPoints)
    .map((points) => ({ points, box: boxOfPoints(points) })),
);

function drawStreams(sheet: Sheet): void {
  const near = surroundings(sheet, 4 + 200 / sheet.pixelM);
  const leastKm2 = SMALLEST_STREAM_KM2 * 2 ** Math.max(12 - sheet.zoom, 0);
  for (const { spots, box, catchmentKm2 } of streamsIn(near, leastKm2))
    if (overlaps(box, near))
      strokeLines(
        sheet,
        [winding(spots, Math.max(4 * sheet.pixelM, FINEST_BEND_M), 0.09)],
        {
          color: STREAM,
          widthPx:
            Math.min(0.5 + 0.08 * Math.sqrt(catchmentKm2), 1.1) *
            1.2 ** (sheet.zoom - 12),
        },
      );
}

export function drawWater(sheet: Sheet): void {
  const { pen, zoom, pixelM } = sheet;
  const near = surroundings(sheet, 4 + 200 / pixelM);
  if (zoom >= FIRST_STREAM_ZOOM) drawStreams(sheet);
  if (zoom >= FIRST_RIVER_ZOOM)
    strokeLines(sheet, riverLinesIn(near, 4 * pixelM), {
      color: STREAM,
      widthPx: 1.7 * 1.2 ** (zoom - 12),
    });
  pen.fillStyle = Palettes.light.water;
  for (const { rings } of waters()) {
    const outlines = rings
      .filter(({ box }) => overlaps(box, near))
      .map(({ points }) => thinnedOutside(points(), near));
    if (outlines.length === 0) continue;
    strokeLines(sheet, outlines, {
      color: STREAM,
      widthPx: zoom < FIRST_STREAM_ZOOM ? 1 : 2,
    });
    pen.fill("evenodd");
  }
}

export function drawBorders(sheet: Sheet): void {
  const near = surroundings(sheet, 8);
  const bandPx = Math.min(Math.max(sheet.zoom - 3, 1), 9);
  strokeLines(
    sheet,
    borders()
      .filter(({ box }) => overlaps(box, near))
      .map(({ points }) => thinnedOutside(points, near)),
    { color: "rgba(82, 102, 124, 0.18)", widthPx: bandPx },
    { color: Palettes.light.muted, widthPx: 0.5 + bandPx / 10 },
  );
}
