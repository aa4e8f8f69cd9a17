/**
 * Every AsyncStorage row, with the key `lavina/<name>` or `lavina/<name>/<id>`. A damaged "cache"
 * row is dropped, since it can be rebuilt. A damaged "user" row is quarantined.
 */
export const StorageRows = {
  settings: "user",
  pinnedRegions: "user",
  isMapHintDismissed: "cache",
  seenIssues: "cache",
  bulletin: "cache",
  bulletinClock: "cache",
  bulletinEmptySince: "cache",
  regionNames: "cache",
  regionShapes: "cache",
  lakes: "cache",
  weather: "cache",
  articles: "cache",
  article: "cache",
  tileCatalogue: "cache",
  mapView: "user",
  mapCache: "cache",
  wallet: "user",
  tours: "user",
  tourTrack: "user",
  tourTerrain: "cache",
  activeTour: "user",
  log: "cache",
} as const;

export type RowName = keyof typeof StorageRows;
