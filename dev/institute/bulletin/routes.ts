import { languageOf } from "@lavina/domain";
import { Hono, type Context } from "hono";
import { etag } from "hono/etag";
import { overviewLakes, sampleRegions } from "../geography";
import type { InstituteState } from "../state";
import { sampleBulletins } from "./sample";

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

  return new Hono()
    .get("/bulletin/caaml/:lang/json", conditional, (c) => {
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
      "/warningregion/warnregionDefinition/current/geojson",
      conditional,
      (c) =>
        recorded(c, state.recordings.regions) ??
        c.json({ type: "FeatureCollection", features: regions }),
    )
    .get("/app/v1/lakes", conditional, (c) =>
      c.json({ type: "FeatureCollection", features: lakes }),
    );
}
