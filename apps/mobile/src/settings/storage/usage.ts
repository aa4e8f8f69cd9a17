import { StorageRows, type RowName, type Storage } from "../../lib";

const NO_USAGE = {
  maps: 0,
  tours: 0,
  bulletin: 0,
  weather: 0,
  articles: 0,
  other: 0,
};

/** Bytes by kind. */
export type Usage = typeof NO_USAGE;
export type UsageKind = keyof Usage;

export const USAGE_KINDS = Object.keys(NO_USAGE) as UsageKind[];

const KIND_OF_ROW: Partial<Record<RowName, UsageKind>> = {
  tours: "tours",
  tourTrack: "tours",
  tourTerrain: "tours",
  bulletin: "bulletin",
  seenIssues: "bulletin",
  regionShapes: "bulletin",
  lakes: "bulletin",
  weather: "weather",
  articles: "articles",
  article: "articles",
};

export async function measureUsage(storage: Storage): Promise<Usage> {
  const usage = { ...NO_USAGE };
  for (const row of Object.keys(StorageRows) as RowName[])
    usage[KIND_OF_ROW[row] ?? "other"] += await storage.measureBytes(row);
  return usage;
}
