import { Hono } from "hono";
import type { InstituteState } from "../state";

export function gridRoutes(_state: InstituteState): Hono {
  return new Hono();
}
