import {
  isoTime,
  weatherPoint,
  type LatLon,
  type WeatherSnapshot,
} from "@lavina/domain";
import type { CallOptions, Http } from "../http";
import { WireWeather } from "./reply";

export type WeatherCalls = {
  getWeather(point: LatLon, options?: CallOptions): Promise<WeatherSnapshot>;
};

export function weatherCalls(http: Http): WeatherCalls {
  return {
    async getWeather(point, options) {
      const { id, lat, lon } = weatherPoint(point);
      const fetchedAt = isoTime(Date.now());
      // Unlike a plain GET, this one cannot be answered by the phone's own HTTP cache.
      const { elevationM, hourly } = await http.getIfChanged(
        `/api/app/v1/weather?lat=${lat}&lon=${lon}`,
        WireWeather,
        (weather, etag) => ({ ...weather, etag }),
        options,
      );
      return { id, lat, lon, elevationM, fetchedAt, hourly };
    },
  };
}
