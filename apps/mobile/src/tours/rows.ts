import {
  ACTIVITIES,
  ALL_CHECK_ITEMS,
  PACKED_PATTERN,
  TOUR_SOURCES,
  type SlopeShares,
  type Tour,
} from "@lavina/domain";
import * as v from "valibot";
import { heldSchema, type Held, type Row, type Storage } from "../lib";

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

const StoredTerrain = heldSchema(
  v.object({ slopeShares: StoredShares, samples: Packed }),
);

/** Each tour has three rows of its own, so damage to one tour spares the others. */
export type TourRows = {
  ids(): Promise<string[]>;
  sampledIds(): Promise<string[]>;
  /** Ids with a track or terrain row but no tour row, valid or damaged. */
  listOrphanIds(): Promise<string[]>;
  /** Writing null removes the row. */
  tour(id: string): Row<Tour | null>;
  track(id: string): Row<string>;
  terrain(id: string): Row<Held<PackedTerrain>>;
  activeId: Row<string | null>;
};

export function tourRows(storage: Storage): TourRows {
  return {
    ids: () => storage.ids("tours"),
    sampledIds: () => storage.ids("tourTerrain"),
    async listOrphanIds() {
      const tourIds = new Set([
        ...(await storage.ids("tours")),
        ...(await storage.listDamagedIds("tours")),
      ]);
      const dependentIds = new Set([
        ...(await storage.ids("tourTrack")),
        ...(await storage.ids("tourTerrain")),
      ]);
      return [...dependentIds].filter((id) => !tourIds.has(id));
    },
    tour(id) {
      const row = storage.row<Tour>("tours", StoredTour, id);
      return {
        ...row,
        write: (tour) => (tour ? row.write(tour) : row.remove()),
      };
    },
    track: (id) => storage.row("tourTrack", Packed, id),
    terrain: (id) => storage.row("tourTerrain", StoredTerrain, id),
    activeId: storage.row("activeTour", v.nullable(v.string())),
  };
}
