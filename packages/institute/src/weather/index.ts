import type { Http } from "../http";

export type WeatherCalls = object;

export function weatherCalls(_http: Http): WeatherCalls {
  return {};
}
