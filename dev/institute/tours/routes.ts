import {
  ACTIVITIES,
  MAX_SAMPLED_TRACK_M,
  readShareCode,
  trackLengthM,
  type Position,
} from "@lavina/domain";
import { Hono } from "hono";
import type { InstituteState } from "../state";
import { SAMPLE_CODES } from "./codes";
import { sampleTour } from "./samples";
import { trackTerrain } from "./trackTerrain";

/** The app measures a track on the ellipsoid, which differs a little from our own measure. */
const LENGTH_ALLOWANCE = 1.01;

export function toursRoutes(_state: InstituteState): Hono {
  return new Hono()
    .get("/app/v1/tours/:code", (c) => {
      const activity = ACTIVITIES.find(
        (kind) => readShareCode(SAMPLE_CODES[kind]) === c.req.param("code"),
      );
      if (!activity) return c.notFound();
      const { name, points } = sampleTour(activity);
      const line = points.map(({ lon, lat, eleM }) => [lon, lat, eleM]);
      return c.json({ name, activity, segments: [line] });
    })
    .post("/app/v1/track-terrain", async (c) => {
      const { segments } = await c.req.json<{ segments: Position[][] }>();
      const track = segments.map((line) =>
        line.map(([lon, lat]) => ({ lat, lon })),
      );
      return trackLengthM(track) > MAX_SAMPLED_TRACK_M * LENGTH_ALLOWANCE
        ? c.text("The track is too long", 413)
        : c.json(trackTerrain(track));
    });
}
