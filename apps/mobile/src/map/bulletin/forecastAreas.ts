import {
  getForecastAreas,
  memoizeByIdentity,
  mergeRegions,
  type MultiPolygon,
  type Region,
} from "@lavina/domain";
import { DangerColors } from "../../constants";
import type { MapPolygon } from "../../providers";
import { MapColors } from "../colors";
import { EUROPE, toRing } from "../plan/rectangles";
import { getZIndex } from "../plan/stack";

/** Strong enough that red does not pass for orange, and the map's names stay legible. */
const FILL_ALPHA = "8C";
const BORDER = { color: MapColors.outline, widthPt: 1.5 };

function getOutsideShape(regions: Region[]): MultiPolygon {
  const outerRings = mergeRegions(regions).coordinates.flatMap((rings) =>
    rings.slice(0, 1),
  );
  return {
    type: "MultiPolygon",
    coordinates: [[toRing(EUROPE), ...outerRings]],
  };
}

/** The forecast areas in their levels' colours. Unrated regions and other countries are grey. */
export const getAreaPolygons = memoizeByIdentity(
  (regions: Region[]): MapPolygon[] => {
    const unrated = [
      { id: "outside", polygon: getOutsideShape(regions) },
      ...regions.filter(({ forecast }) => !forecast),
    ].map(({ id, polygon }) => ({
      id,
      polygon,
      color: MapColors.unknownOverlay,
    }));
    const rated = getForecastAreas(regions).map(
      ({ regionIds, regions: members, forecast }) => ({
        id: regionIds.join(),
        polygon: mergeRegions(members),
        color: DangerColors[forecast.dangerLevel] + FILL_ALPHA,
        border: BORDER,
      }),
    );
    return [...unrated, ...rated].flatMap(({ id, polygon, ...style }) =>
      (polygon?.coordinates ?? []).map((rings, index) => ({
        ...style,
        key: `forecast/${id}/${style.color}/${index}`,
        rings,
        zIndex: getZIndex("bulletin"),
      })),
    );
  },
);
