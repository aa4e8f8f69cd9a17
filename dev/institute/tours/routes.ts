import { Hono } from "hono";
import type { InstituteState } from "../state";

export function toursRoutes(_state: InstituteState): Hono {
  return new Hono();
}
