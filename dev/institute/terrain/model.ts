import { bboxContains, type LatLon } from "@lavina/domain";
import { FINEST_ZOOM } from "./land/pyramid";
import { sampleSurface, slopesDegOf } from "./land/surface";
import { COVERAGE, toPoint } from "./plane";

export type Terrain = {
  elevationM: number;
  slopeDeg: number;
  /** The way the slope faces, clockwise from north. */
  aspectDeg: number;
};

/** Null outside the model. */
export function terrainAt(position: LatLon): Terrain | null {
  if (!bboxContains(COVERAGE, position)) return null;
  const surface = sampleSurface(
    { first: toPoint(position), stepM: 0, size: 1 },
    FINEST_ZOOM,
  );
  const downhill = Math.atan2(
    -(surface.risesEast[0] ?? 0),
    surface.risesSouth[0] ?? 0,
  );
  return {
    elevationM: surface.heightsM[0] ?? 0,
    slopeDeg: slopesDegOf(surface)[0] ?? 0,
    aspectDeg: ((downhill * 180) / Math.PI + 360) % 360,
  };
}
