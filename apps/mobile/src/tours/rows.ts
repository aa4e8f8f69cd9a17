import {
  ACTIVITIES,
  ALL_CHECK_ITEMS,
  CLEAR_REASONS,
  EMPTY_CHECKLIST,
  isoTime,
  PACKED_PATTERN,
  TOUR_SOURCES,
  type SlopeShares,
  type TileSet,
  type Tour,
} from "@lavina/domain";
import * as v from "valibot";
import {
  createCacheSchema,
  defineRow,
  dropInvalidItems,
  resetInvalidFields,
  StoredTime,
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

const StoredAnalysis = v.object({
  cruxes: Packed,
  highestPoint: v.object({
    lat: v.number(),
    lon: v.number(),
    eleM: v.nullable(v.number()),
  }),
  hasGaps: v.boolean(),
  unknownNearbyM: v.number(),
  gridTiles: v.pipe(
    v.array(v.number()),
    v.transform((edges): TileSet => edges),
  ),
  hasAllGrids: v.boolean(),
});

const StoredCheckItem = v.picklist(ALL_CHECK_ITEMS);

const StoredChecklist = v.object({
  ticked: v.array(StoredCheckItem),
  expiresAt: v.record(StoredCheckItem, StoredTime),
  issueId: v.nullable(v.string()),
  clearReason: v.nullable(v.picklist(CLEAR_REASONS)),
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
      isPartial: v.boolean(),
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
  analysis: v.nullable(StoredAnalysis),
  outline: Packed,
  checklist: StoredChecklist,
});

type PackedTerrain = { slopeShares: SlopeShares; samples: string };

const AnyObject = v.record(v.string(), v.unknown());

/** Damaged fields pass through unchanged, so that the salvage schema can reset them alone. */
function migrateTourFromVersion1(data: unknown): unknown {
  const { heights, checklist, ...tour } = v.parse(AnyObject, data);
  return {
    ...tour,
    heights: v.is(AnyObject, heights)
      ? { ...heights, isPartial: false }
      : heights,
    analysis: null,
    checklist: v.is(AnyObject, checklist)
      ? {
          ticked: checklist.ticked,
          expiresAt: {},
          issueId: checklist.issuedAt,
          clearReason: checklist.wasCleared ? "newIssue" : null,
        }
      : checklist,
  };
}

/** Always resets `analysis`, since the next analysis restores the figures and the outline. */
function createSalvageSchema(id: string): v.GenericSchema<unknown, Tour> {
  const checklist = resetInvalidFields(
    { ...StoredChecklist.entries, ticked: dropInvalidItems(StoredCheckItem) },
    EMPTY_CHECKLIST,
  );
  return resetInvalidFields(
    { ...StoredTour.entries, analysis: v.null(), checklist },
    {
      id,
      name: "Tour",
      activity: "skiTour",
      source: "gpx",
      createdAt: isoTime(0),
      distanceM: 0,
      heights: null,
      slopeShares: null,
      crossing: null,
      analysis: null,
      outline: "",
      checklist: EMPTY_CHECKLIST,
    },
  );
}

const TOUR_ROW = defineRow<Tour>()({
  name: "tours",
  version: 2,
  migrations: { 1: migrateTourFromVersion1 },
  schema: StoredTour,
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
      const salvageSchema = v.lazy(() => createSalvageSchema(id));
      const row = storage.openRow({ ...TOUR_ROW, salvageSchema }, id);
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
