import { SLOPE_CLASSES, type TrackSample } from "@lavina/domain";
import { Palettes, SlopeColors } from "../constants";

/** Neither warm nor the blue that means under 30°. */
export const UNKNOWN_SLOPE_COLOR = Palettes.light.unrated;

/** Each includes the later ones, and is drawn under them. */
export const STEEP_BANDS = (
  [
    { slope: "from30", share: "over30", degrees: 30 },
    { slope: "from35", share: "over35", degrees: 35 },
    { slope: "from40", share: "over40", degrees: 40 },
  ] as const
).map((band) => ({
  ...band,
  color: SlopeColors[band.slope],
  includes: ({ slope }: TrackSample): boolean =>
    slope !== null &&
    SLOPE_CLASSES.indexOf(slope) >= SLOPE_CLASSES.indexOf(band.slope),
}));

/** All that map and profile paint over the track's blue, bottom first. */
export const SLOPE_PAINTS = [
  {
    color: UNKNOWN_SLOPE_COLOR,
    includes: ({ slope }: TrackSample): boolean => slope === null,
  },
  ...STEEP_BANDS,
];
