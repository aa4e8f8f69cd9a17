import { WEATHER_HOURS, type WeatherSnapshot } from "@lavina/domain";
import * as v from "valibot";
import {
  createCacheSchema,
  defineRow,
  StoredTime,
  type CacheEntry,
} from "../lib";

const Values = v.pipe(v.array(v.nullable(v.number())), v.length(WEATHER_HOURS));

const StoredSnapshot = v.object({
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
  earlierSnowfallCm: v.optional(v.array(v.nullable(v.number()))),
});

export const WEATHER_ROW = defineRow<CacheEntry<WeatherSnapshot>>()({
  name: "weather",
  version: 1,
  schema: createCacheSchema(StoredSnapshot),
  notSavedNotice: "common.notSaved.weather",
});
