import type { Http } from "../http";

export type GridCalls = object;

export function gridCalls(_http: Http): GridCalls {
  return {};
}
