import type { Lakes, RegionShapes } from "@lavina/institute";
import * as v from "valibot";
import {
  createCacheSchema,
  defineRow,
  dropInvalidItems,
  resetInvalidFields,
  StoredShape,
  type CacheEntry,
  type Row,
  type Storage,
} from "../lib";

/** The name is kept for days on which no bulletin names the region. */
export type PinnedRegion = { id: string; name: string };

type BulletinRows = {
  shapes: Row<CacheEntry<RegionShapes>>;
  lakes: Row<CacheEntry<Lakes>>;
  pinned: Row<PinnedRegion[]>;
};

const etag = v.nullable(v.string());

const StoredRegionShape = v.object({
  id: v.string(),
  name: v.string(),
  polygon: StoredShape,
});

const StoredPin = v.object({ id: v.string(), name: v.string() });

const SHAPES_ROW = defineRow<CacheEntry<RegionShapes>>()({
  name: "regionShapes",
  version: 1,
  schema: createCacheSchema(
    v.object({ etag, shapes: v.array(StoredRegionShape) }),
  ),
  notSavedNotice: "common.notSaved.dangerMap",
});

const LAKES_ROW = defineRow<CacheEntry<Lakes>>()({
  name: "lakes",
  version: 1,
  schema: createCacheSchema(v.object({ etag, lakes: v.array(StoredShape) })),
  notSavedNotice: null,
});

const PINNED_ROW = defineRow<PinnedRegion[]>()({
  name: "pinnedRegions",
  version: 1,
  schema: v.array(StoredPin),
  salvageSchema: dropInvalidItems(
    resetInvalidFields(StoredPin.entries, { name: "" }),
  ),
});

export function openBulletinRows(storage: Storage): BulletinRows {
  return {
    shapes: storage.openRow(SHAPES_ROW),
    lakes: storage.openRow(LAKES_ROW),
    pinned: storage.openRow(PINNED_ROW),
  };
}
