import { StorageRows, type RowName, type Stop, type Storage } from "../../lib";

const DEBOUNCE_MS = 300;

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

/** Calls `listener` once a series of writes to weather or articles has paused. */
export function onClearableDataChange(
  storage: Storage,
  listener: () => void,
): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = storage.onWrite((row) => {
    const kind = KIND_OF_ROW[row];
    if (kind !== "weather" && kind !== "articles") return;
    clearTimeout(timer);
    timer = setTimeout(listener, DEBOUNCE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
