import type { Http } from "../http";

export type ToursCalls = object;

export function toursCalls(_http: Http): ToursCalls {
  return {};
}
