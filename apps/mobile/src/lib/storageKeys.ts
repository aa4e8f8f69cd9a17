/**
 * Every AsyncStorage row, named `lavina/<name>` or `lavina/<name>/<id>`. A damaged "fetched" row
 * is dropped, since the institute has it. A damaged "own" row is kept aside.
 */
export const StorageRows = {
  settings: "own",
  pinnedRegions: "own",
  seenIssues: "fetched",
  bulletin: "fetched",
  regionShapes: "fetched",
  lakes: "fetched",
  weather: "fetched",
  articles: "fetched",
  tileCatalogue: "fetched",
  mapView: "own",
  wallet: "own",
  tours: "own",
  tourTrack: "own",
  tourTerrain: "fetched",
  activeTour: "own",
} as const;

export type RowName = keyof typeof StorageRows;

export const STORAGE_FORMAT = 1;
