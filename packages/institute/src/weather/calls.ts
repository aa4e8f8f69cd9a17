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
      const { elevationM, hourly } = await http.get(
        {
          path: "/api/app/v1/weather?lat={lat}&lon={lon}",
          params: { lat, lon },
          schema: WireWeather,
          maxBytes: 50_000,
        },
        options,
      );
      return { id, lat, lon, elevationM, fetchedAt, hourly };
    },
  };
}
