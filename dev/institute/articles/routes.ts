import { Hono } from "hono";
import type { InstituteState } from "../state";

export function articlesRoutes(_state: InstituteState): Hono {
  return new Hono();
}
