export const SLOPE_CLASSES = ["under30", "from30", "from35", "from40"] as const;
export type SlopeClass = (typeof SLOPE_CLASSES)[number];

export const SLOPE_CLASS_MIN_DEG = {
  under30: 0,
  from30: 30,
  from35: 35,
  from40: 40,
} as const;
export const STEEP_FROM_DEG = SLOPE_CLASS_MIN_DEG.from30;

/** An angle on a boundary belongs to the steeper class. */
export function slopeClassOf(slopeDeg: number): SlopeClass {
  if (slopeDeg < STEEP_FROM_DEG) return "under30";
  if (slopeDeg < SLOPE_CLASS_MIN_DEG.from35) return "from30";
  return slopeDeg < SLOPE_CLASS_MIN_DEG.from40 ? "from35" : "from40";
}

/** What the elevation model says of one point. */
export type TerrainReading = { elevationM: number; slopeDeg: number };
