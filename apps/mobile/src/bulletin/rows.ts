import type { Issue } from "@lavina/domain";
import type { Lakes, RegionShapes, Tagged } from "@lavina/institute";
import * as v from "valibot";
import {
  createCacheSchema,
  defineRow,
  dropInvalidItems,
  mapRow,
  resetInvalidFields,
  StoredShape,
  type CacheEntry,
  type Row,
  type Storage,
} from "../lib";
import {
  migrateIssueFromV1,
  packIssue,
  StoredIssue,
  unpackIssue,
  type PackedIssue,
} from "./storedIssue";

/** The name is kept for days on which no bulletin names the region. */
export type PinnedRegion = { id: string; name: string };

type BulletinRows = {
  issue: Row<CacheEntry<Tagged<Issue>>>;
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

const ISSUE_ROW = defineRow<CacheEntry<PackedIssue>>()({
  name: "bulletin",
  version: 2,
  migrations: { 1: migrateIssueFromV1 },
  schema: createCacheSchema(StoredIssue),
  notSavedNotice: "common.notSaved.bulletin",
});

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
    issue: mapRow(storage.openRow(ISSUE_ROW), {
      encode: (entry) => ({ ...entry, value: packIssue(entry.value) }),
      decode: (entry) => ({ ...entry, value: unpackIssue(entry.value) }),
    }),
    shapes: storage.openRow(SHAPES_ROW),
    lakes: storage.openRow(LAKES_ROW),
    pinned: storage.openRow(PINNED_ROW),
  };
}
