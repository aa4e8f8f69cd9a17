import { languageOf } from "@lavina/domain";
import { Hono, type Context } from "hono";
import { etag } from "hono/etag";
import { proxy } from "hono/proxy";
import { overviewLakes, sampleRegions } from "../geography";
import type { InstituteState } from "../state";
import { sampleBulletins } from "./sample";

const BULLETIN_PATH = "/bulletin/caaml/:lang/json";
const REGIONS_PATH = "/warningregion/warnregionDefinition/current/geojson";

const conditional = etag({
  retainedHeaders: ["etag", "access-control-allow-origin"],
});

function recorded(
  c: Context,
  recording: string | undefined,
): Response | undefined {
  return recording === undefined
    ? undefined
    : c.body(recording, 200, { "Content-Type": "application/json" });
}

async function forwardRequest(c: Context, baseUrl: string): Promise<Response> {
  const url = baseUrl.replace(/\/+$/, "") + c.req.path;
  try {
    return await proxy(url);
  } catch (error) {
    console.error(
      `GET ${url} failed: ${String((error as Error).cause ?? error)}`,
    );
    return c.text("Bad gateway", 502);
  }
}

export function bulletinRoutes(state: InstituteState): Hono {
  const regions = sampleRegions.map(({ id, name, polygon }) => ({
    type: "Feature",
    properties: { sector_id: Number(id.replace("CH-", "")), sector_name: name },
    geometry: polygon,
  }));
  const lakes = overviewLakes.map((geometry) => ({
    type: "Feature",
    properties: {},
    geometry,
  }));

  const routes = new Hono();
  const { liveUrl } = state;
  if (liveUrl)
    routes.on("GET", [BULLETIN_PATH, REGIONS_PATH], (c) =>
      forwardRequest(c, liveUrl),
    );

  return routes
    .get(BULLETIN_PATH, conditional, (c) => {
      const lang = languageOf(c.req.param("lang"));
      if (!lang) return c.notFound();
      return (
        recorded(c, state.recordings.bulletin) ??
        c.json({
          bulletins: sampleBulletins(state.switches, lang, state.nowMs()),
        })
      );
    })
    .get(
      REGIONS_PATH,
      conditional,
      (c) =>
        recorded(c, state.recordings.regions) ??
        c.json({ type: "FeatureCollection", features: regions }),
    )
    .get("/app/v1/lakes", conditional, (c) =>
      c.json({ type: "FeatureCollection", features: lakes }),
    );
}
