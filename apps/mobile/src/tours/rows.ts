import {
  ACTIVITIES,
  ALL_CHECK_ITEMS,
  isoTime,
  PACKED_PATTERN,
  TOUR_SOURCES,
  type SlopeShares,
  type Tour,
} from "@lavina/domain";
import * as v from "valibot";
import {
  createCacheSchema,
  defineRow,
  resetInvalidFields,
  type CacheEntry,
  type Row,
  type Storage,
} from "../lib";

const Packed = v.pipe(v.string(), v.regex(PACKED_PATTERN));

const StoredShares = v.object({
  over30: v.number(),
  over35: v.number(),
  over40: v.number(),
  unknown: v.number(),
});

const StoredTour = v.object({
  id: v.string(),
  name: v.string(),
  activity: v.picklist(ACTIVITIES),
  source: v.picklist(TOUR_SOURCES),
  createdAt: v.string(),
  distanceM: v.number(),
  heights: v.nullable(
    v.object({
      ascentM: v.number(),
      descentM: v.number(),
      maxEleM: v.number(),
    }),
  ),
  slopeShares: v.nullable(StoredShares),
  crossing: v.nullable(
    v.object({
      bordersId: v.string(),
      regionIds: v.array(v.string()),
      leavesRegions: v.boolean(),
    }),
  ),
  outline: Packed,
  checklist: v.object({
    ticked: v.array(v.picklist(ALL_CHECK_ITEMS)),
    issuedAt: v.nullable(v.string()),
    wasCleared: v.boolean(),
  }),
});

export type PackedTerrain = { slopeShares: SlopeShares; samples: string };

const TOUR_ROW = defineRow<Tour>()({
  name: "tours",
  version: 1,
  schema: StoredTour,
  salvageSchema: resetInvalidFields(StoredTour.entries, {
    activity: "skiTour",
    source: "gpx",
    createdAt: isoTime(0),
    heights: null,
    slopeShares: null,
    crossing: null,
    checklist: { ticked: [], issuedAt: null, wasCleared: false },
  }),
});

const TRACK_ROW = defineRow<string>()({
  name: "tourTrack",
  version: 1,
  schema: Packed,
});

const TERRAIN_ROW = defineRow<CacheEntry<PackedTerrain>>()({
  name: "tourTerrain",
  version: 1,
  schema: createCacheSchema(
    v.object({ slopeShares: StoredShares, samples: Packed }),
  ),
  notSavedNotice: "common.notSaved.tourSlopes",
});

const ACTIVE_TOUR_ROW = defineRow<string | null>()({
  name: "activeTour",
  version: 1,
  schema: v.nullable(v.string()),
});

/** Each tour has three rows of its own, so damage to one tour spares the others. */
export type TourRows = {
  ids(): Promise<string[]>;
  sampledIds(): Promise<string[]>;
  /** Ids with a track or terrain row but no tour row, valid or damaged. */
  listOrphanIds(): Promise<string[]>;
  /** Writing null removes the row. */
  tour(id: string): Row<Tour | null>;
  track(id: string): Row<string>;
  terrain(id: string): Row<CacheEntry<PackedTerrain>>;
  activeId: Row<string | null>;
};

export function tourRows(storage: Storage): TourRows {
  return {
    ids: () => storage.listIds("tours"),
    sampledIds: () => storage.listIds("tourTerrain"),
    async listOrphanIds() {
      const tourIds = new Set([
        ...(await storage.listIds("tours")),
        ...(await storage.listQuarantinedIds("tours")),
      ]);
      const dependentIds = new Set([
        ...(await storage.listIds("tourTrack")),
        ...(await storage.listIds("tourTerrain")),
      ]);
      return [...dependentIds].filter((id) => !tourIds.has(id));
    },
    tour(id) {
      const row = storage.openRow(TOUR_ROW, id);
      return {
        ...row,
        write: (tour) => (tour ? row.write(tour) : row.remove()),
      };
    },
    track: (id) => storage.openRow(TRACK_ROW, id),
    terrain: (id) => storage.openRow(TERRAIN_ROW, id),
    activeId: storage.openRow(ACTIVE_TOUR_ROW),
  };
}
