import type { Http } from "../http";

export type TerrainCalls = object;

export function terrainCalls(_http: Http): TerrainCalls {
  return {};
}
