import { Hono } from "hono";
import type { InstituteState } from "../state";
import { terrainAt } from "../terrain/model";
import { sampleWeather } from "./sample";

export function weatherRoutes(state: InstituteState): Hono {
  return new Hono().get("/app/v1/weather", (c) => {
    const lat = parseFloat(c.req.query("lat") ?? "");
    const lon = parseFloat(c.req.query("lon") ?? "");
    if (!Number.isFinite(lat + lon))
      return c.text("lat and lon must be numbers", 400);
    const terrain = terrainAt({ lat, lon });
    if (!terrain) return c.notFound();
    const elevationM = Math.round(terrain.elevationM);
    return c.json({
      elevationM,
      hourly: sampleWeather(
        { lat, lon, elevationM },
        state.switches,
        state.nowMs(),
      ),
    });
  });
}
