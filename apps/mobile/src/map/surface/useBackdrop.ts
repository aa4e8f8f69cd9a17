import {
  bboxOfPositions,
  memoizeByIdentity,
  overlapsBBox,
  type BBox,
  type MultiPolygon,
  type Region,
} from "@lavina/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useBulletin } from "../../bulletin";
import type { MapPolygon } from "../../providers";
import { MapColors } from "../colors";
import { EUROPE, toRing } from "../plan/rectangles";
import { getSurroundings, type Viewport } from "../plan/viewport";
import { useMapStore } from "../store";

type PolygonStyle = Omit<MapPolygon, "key" | "rings">;
type BoundedPolygon = MapPolygon & { bbox: BBox };

const GROUND: MapPolygon = {
  key: "ground",
  rings: [toRing(EUROPE)],
  zIndex: -3,
  color: MapColors.unknownAbroad,
};
const REGION_STYLE: PolygonStyle = {
  zIndex: -2,
  color: MapColors.unknown,
  border: { color: MapColors.unknownBorder, widthPt: 1 },
};
const LAKE_STYLE: PolygonStyle = { zIndex: -1, color: MapColors.unknownLake };

function toPolygons(
  key: string,
  shape: MultiPolygon | null,
  style: PolygonStyle,
): BoundedPolygon[] {
  return (shape?.coordinates ?? []).map((rings, index) => ({
    ...style,
    key: `${key}/${index}`,
    rings,
    bbox: bboxOfPositions(rings[0] ?? []),
  }));
}

const getRegionPolygons = memoizeByIdentity((regions: Region[]) =>
  regions.flatMap(({ id, polygon }) =>
    toPolygons(`region/${id}`, polygon, REGION_STYLE),
  ),
);

const getLakePolygons = memoizeByIdentity((lakes: MultiPolygon[]) =>
  lakes.flatMap((lake, index) => toPolygons(`lake/${index}`, lake, LAKE_STYLE)),
);

/** Grey ground with regions and lakes. It lies beneath the tiles, so it shows wherever one is missing. */
export function useBackdrop(viewport: Viewport): MapPolygon[] {
  const { regions } = useBulletin();
  const lakes = useStore(
    useMapStore().lakes,
    ({ cached }) => cached?.value.lakes,
  );
  return useMemo(() => {
    const surroundings = getSurroundings(viewport);
    return [
      GROUND,
      ...[
        ...getRegionPolygons(regions),
        ...getLakePolygons(lakes ?? []),
      ].filter(({ bbox }) => overlapsBBox(bbox, surroundings)),
    ];
  }, [regions, lakes, viewport]);
}
