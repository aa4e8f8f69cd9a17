import {
  PROBLEM_TYPES,
  type Issue,
  type MultiPolygon,
  type SeenIssues,
} from "@lavina/domain";
import type { Lakes, RegionShapes, Tagged } from "@lavina/institute";
import * as v from "valibot";
import {
  heldSchema,
  StoredTime,
  type Held,
  type Row,
  type Storage,
} from "../lib";
import { packIssue, StoredIssue, StoredRating } from "./storedIssue";

/** The name is kept for days on which no bulletin names the region. */
export type PinnedRegion = { id: string; name: string };

type BulletinRows = {
  issue: Row<Held<Tagged<Issue>>>;
  shapes: Row<Held<RegionShapes>>;
  lakes: Row<Held<Lakes>>;
  pinned: Row<PinnedRegion[]>;
  seen: Row<SeenIssues>;
};

const etag = v.nullable(v.string());

const StoredShape: v.GenericSchema<unknown, MultiPolygon> = v.object({
  type: v.literal("MultiPolygon"),
  coordinates: v.pipe(
    v.array(
      v.pipe(v.array(v.array(v.tuple([v.number(), v.number()]))), v.nonEmpty()),
    ),
    v.nonEmpty(),
  ),
});

const StoredRegionShape = v.object({
  id: v.string(),
  name: v.string(),
  polygon: StoredShape,
});

const StoredDigest = v.object({
  issuedAt: StoredTime,
  regions: v.record(
    v.string(),
    v.object({
      ...StoredRating.entries,
      earlyLevel: StoredRating.entries.level,
      problems: v.array(v.picklist(PROBLEM_TYPES)),
    }),
  ),
});

export function bulletinRows(storage: Storage): BulletinRows {
  const packed = storage.row("bulletin", v.unknown());
  return {
    issue: {
      ...storage.row("bulletin", heldSchema(StoredIssue)),
      write: (held) => packed.write({ ...held, value: packIssue(held.value) }),
    },
    shapes: storage.row(
      "regionShapes",
      heldSchema(v.object({ etag, shapes: v.array(StoredRegionShape) })),
    ),
    lakes: storage.row(
      "lakes",
      heldSchema(v.object({ etag, lakes: v.array(StoredShape) })),
    ),
    pinned: storage.row(
      "pinnedRegions",
      v.array(v.object({ id: v.string(), name: v.string() })),
    ),
    seen: storage.row("seenIssues", v.array(StoredDigest)),
  };
}
