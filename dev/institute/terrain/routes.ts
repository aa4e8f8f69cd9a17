import { Hono } from "hono";
import type { InstituteState } from "../state";

export function terrainRoutes(_state: InstituteState): Hono {
  return new Hono();
}
