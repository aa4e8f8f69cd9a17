import type { MultiPolygon, Position } from "@lavina/domain";
import * as v from "valibot";

/** About a metre: finer digits would only take up storage. */
const STEPS_PER_DEGREE = 1e5;

function degrees(limit: number): v.GenericSchema<unknown, number> {
  return v.pipe(
    v.number(),
    v.check((value) => Math.abs(value) <= limit),
    v.transform(
      (value) => Math.round(value * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    ),
  );
}

const WirePosition: v.GenericSchema<unknown, Position> = v.tuple([
  degrees(180),
  degrees(90),
]);
const WireRings = v.pipe(
  v.array(v.pipe(v.array(WirePosition), v.minLength(4))),
  v.minLength(1),
);

/** A GeoJSON Polygon or MultiPolygon, read as the latter. */
export const WireShape: v.GenericSchema<unknown, MultiPolygon> = v.pipe(
  v.variant("type", [
    v.object({ type: v.literal("Polygon"), coordinates: WireRings }),
    v.object({
      type: v.literal("MultiPolygon"),
      coordinates: v.pipe(v.array(WireRings), v.minLength(1)),
    }),
  ]),
  v.transform((shape): MultiPolygon => ({
    type: "MultiPolygon",
    coordinates:
      shape.type === "Polygon" ? [shape.coordinates] : shape.coordinates,
  })),
);
