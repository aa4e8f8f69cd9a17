import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Fault, Switches } from "../switches";

/** Longer than the app waits before it says that it is offline. */
const SLOW_MS = 13_000;
const HUGE_BYTES = 12_000_000;

function faultFor(
  path: string,
  { airplaneMode, fault, faultPath }: Switches,
): Fault {
  if (airplaneMode) return "reset";
  return path.includes(faultPath) ? fault : "none";
}

/** The ways in which a request goes wrong in the mountains. */
export function faults(
  switches: Switches,
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (c, next) => {
    switch (faultFor(c.req.path, switches)) {
      case "none":
        return next();
      case "slow":
        await sleep(SLOW_MS, null, { ref: false });
        return next();
      case "hang":
        await once(c.env.outgoing, "close");
        return c.body(null);
      case "reset":
        c.env.incoming.socket.destroy();
        return c.body(null);
      case "notFound":
        return c.text("Not found", 404);
      case "busy":
        return c.text("Too many requests", 429);
      case "error":
        return c.text("Internal server error", 500);
      case "loginPage":
        return c.html(
          "<!doctype html><title>Hut Wi-Fi</title><h1>Please sign in</h1>",
        );
      case "wrongShape":
        return c.json({ message: "This service has moved." });
      case "huge":
        return c.json({ padding: "x".repeat(HUGE_BYTES) });
      case "truncated": {
        await next();
        if (!c.res.body) return;
        const whole = await c.res.arrayBuffer();
        c.res = new Response(whole.slice(0, whole.byteLength / 2), c.res);
      }
    }
  };
}
