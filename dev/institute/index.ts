import { createAdaptorServer } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { DEFAULT_SWITCHES, type Switches } from "../switches";
import { articlesRoutes } from "./articles/routes";
import { bulletinRoutes } from "./bulletin/routes";
import { purchasesRoutes } from "./purchases/routes";
import { terrainRoutes } from "./terrain/routes";
import { toursRoutes } from "./tours/routes";
import { weatherRoutes } from "./weather/routes";
import { faults } from "./faults";
import type { InstituteState } from "./state";

const ROUTES = [
  articlesRoutes,
  bulletinRoutes,
  purchasesRoutes,
  terrainRoutes,
  toursRoutes,
  weatherRoutes,
];

export type Institute = InstituteState & { url: string; close(): void };

/** The stand-in institute, on loopback. Port 0 takes any free one. */
export async function startInstitute(
  port = 0,
  liveUrl?: string,
): Promise<Institute> {
  const switches = { ...DEFAULT_SWITCHES };
  const state: InstituteState = {
    switches,
    recordings: {},
    liveUrl,
    requests: [],
    nowMs: () => switches.nowMs ?? Date.now(),
  };

  const app = new Hono()
    .use(cors({ exposeHeaders: ["ETag", "Date"], maxAge: 3600 }))
    .post("/dev/switches", async (c) =>
      c.json(Object.assign(switches, await c.req.json<Partial<Switches>>())),
    )
    .use("/api/*", async (c, next) => {
      state.requests.push(c.req.path);
      await next();
      // The browser's own cache would hide a cut network.
      c.header("Cache-Control", "no-store");
      c.header("Date", new Date(state.nowMs()).toUTCString());
    })
    .use("/api/*", faults(switches));
  for (const routes of ROUTES) app.route("/api", routes(state));

  const server = createAdaptorServer({
    fetch: app.fetch,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    ...state,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
