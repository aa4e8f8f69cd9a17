import { WEATHER_HOURS, type WeatherSnapshot } from "@lavina/domain";
import * as v from "valibot";
import { StoredTime } from "../lib";

const Values = v.pipe(v.array(v.nullable(v.number())), v.length(WEATHER_HOURS));

export const StoredSnapshot: v.GenericSchema<unknown, WeatherSnapshot> =
  v.object({
    id: v.string(),
    lat: v.number(),
    lon: v.number(),
    elevationM: v.nullable(v.number()),
    fetchedAt: StoredTime,
    hourly: v.object({
      time: v.pipe(v.array(StoredTime), v.length(WEATHER_HOURS)),
      tempC: Values,
      snowfallCm: Values,
      snowDepthM: Values,
      windKmh: Values,
    }),
  });
