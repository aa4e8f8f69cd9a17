import { Hono } from "hono";
import type { InstituteState } from "../state";

export function weatherRoutes(_state: InstituteState): Hono {
  return new Hono();
}
