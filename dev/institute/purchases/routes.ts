import { Hono } from "hono";
import type { InstituteState } from "../state";

export function purchasesRoutes(_state: InstituteState): Hono {
  return new Hono();
}
