import {
  ACTIVITIES,
  getAspect,
  slopeClassOf,
  type SharedTour,
  type TrackPoint,
  type TrackSample,
} from "@lavina/domain";
import * as v from "valibot";
import { limitContainers, orNull } from "../wire";

/** Nearly all of them are points or samples. */
const MAX_CONTAINERS = 100_000;
/** Samples further apart than this could step over a steep slope. */
const MAX_SAMPLE_LENGTH_M = 25;

function between(min: number, max: number): v.GenericSchema<unknown, number> {
  return v.custom<number>(
    (value) => typeof value === "number" && value >= min && value <= max,
  );
}

const Lon = between(-180, 180);
const Lat = between(-90, 90);
const Share = between(0, 1);
// Elevation models mark their gaps with figures such as -9999, which must read as unknown.
const Elevation = orNull(between(-500, 9000));

const WirePoint = v.pipe(
  v.tuple([Lon, Lat, Elevation]),
  v.transform(([lon, lat, eleM]): TrackPoint => ({ lat, lon, eleM })),
);

export const WireSharedTour: v.GenericSchema<unknown, SharedTour> =
  limitContainers(
    v.object({
      name: orNull(v.string()),
      activity: orNull(v.picklist(ACTIVITIES)),
      segments: v.array(v.array(WirePoint)),
    }),
    MAX_CONTAINERS,
  );

const WireSample = v.pipe(
  v.tuple([
    Lon,
    Lat,
    between(0, MAX_SAMPLE_LENGTH_M),
    Elevation,
    orNull(between(0, 90)),
    orNull(between(0, 360)),
  ]),
  v.transform(
    ([lon, lat, lengthM, eleM, slopeDeg, aspectDeg]): TrackSample => ({
      lat,
      lon,
      eleM,
      lengthM,
      slope: slopeDeg === null ? null : slopeClassOf(slopeDeg),
      aspect: aspectDeg === null ? null : getAspect(aspectDeg),
    }),
  ),
);

export const WireTrackTerrain = limitContainers(
  v.object({
    slopeShares: v.pipe(
      v.object({ over30: Share, over35: Share, over40: Share }),
      v.check(
        ({ over30, over35, over40 }) => over30 >= over35 && over35 >= over40,
      ),
    ),
    segments: v.array(v.array(WireSample)),
  }),
  MAX_CONTAINERS,
);
