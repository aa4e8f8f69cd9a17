import {
  ASPECTS,
  type Aspect,
  type DangerLevel,
  type ProblemType,
  type Subdivision,
} from "@lavina/domain";
import { PARTS, type Place } from "../geography";
import type texts from "./texts/en.json";

export type Story = keyof typeof texts.stories;

export type SampleProblem = {
  type: ProblemType;
  text: keyof typeof texts.problems;
  level: DangerLevel;
  subdivision?: Subdivision;
  isLater?: boolean;
  aspects?: readonly Aspect[];
  above?: number;
  below?: number;
};

/** From the heart of the snowfall outwards. */
type Belt =
  | "core"
  | "flank"
  | "northGrisons"
  | "valais"
  | "inner"
  | "prealps"
  | "south"
  | "far";

const SHADY: Aspect[] = ["N", "NE", "E", "NW"];
const NORTHERLY: Aspect[] = ["N", "NE", "E", "W", "NW"];
const SUNNY: Aspect[] = ["SE", "S", "SW"];

/** The snow came from the north-west and fell most along the northern flank of the Alps. */
function getBelt({ lat, lon, part }: Place): Belt {
  const northOfFlankKm = (lat - (46.42 + 0.37 * (lon - 7.6))) * 98;
  if (part === PARTS.jura) return "far";
  if (part === PARTS.ticino) return lat < 46.4 ? "far" : "south";
  if ((lat < 46.22 && lon > 7.7) || (lat < 46.45 && lon > 9.5)) return "south";
  if (northOfFlankKm > 19) return "prealps";
  if (Math.abs(northOfFlankKm) < 9 && lon > 7.45 && lon < 9.35) return "core";
  if (part === PARTS.grisons && lon > 9.3 && lat > 46.73) return "northGrisons";
  if (northOfFlankKm > -14) return "flank";
  return part === PARTS.valais ? "valais" : "inner";
}

const SUN_LATER: SampleProblem = {
  type: "wet_snow",
  text: "sunnySlides",
  level: 2,
  isLater: true,
  aspects: SUNNY,
  below: 2400,
};
/** As in most real bulletins, only the text names the slopes. */
const GLIDING: SampleProblem = {
  type: "gliding_snow",
  text: "gliding",
  level: 2,
};
const CALM: SampleProblem = {
  type: "no_distinct_avalanche_problem",
  text: "calm",
  level: 1,
};
const OLD_SNOW: SampleProblem = {
  type: "persistent_weak_layers",
  text: "weakLayers",
  level: 2,
  subdivision: "neutral",
  aspects: NORTHERLY,
  above: 2400,
};
const DRIFTS: SampleProblem = {
  type: "wind_slab",
  text: "drifts",
  level: 3,
  subdivision: "plus",
  aspects: SHADY,
  above: 2200,
};
const SNOWFALL: SampleProblem = {
  type: "new_snow",
  text: "snowfall",
  level: 4,
  subdivision: "minus",
  aspects: ASPECTS,
  above: 1800,
};

const SETTLING: SampleProblem = {
  ...SNOWFALL,
  text: "settling",
  level: 3,
  subdivision: "neutral",
  above: 2000,
};

function thaw(level: DangerLevel): SampleProblem[] {
  return (["wet_snow", "gliding_snow"] as const).map((type) => ({
    type,
    text: "thaw",
    level,
    isLater: true,
  }));
}

const SITUATIONS: Record<Story, Record<Belt, SampleProblem[]>> = {
  normal: {
    core: [SNOWFALL, GLIDING],
    flank: [SETTLING, GLIDING],
    northGrisons: [DRIFTS, SUN_LATER],
    valais: [
      { ...DRIFTS, subdivision: "minus", aspects: NORTHERLY, above: 2400 },
    ],
    inner: (["wind_slab", "persistent_weak_layers"] as const).map((type) => ({
      ...OLD_SNOW,
      type,
      text: "driftsOnWeakLayers",
      level: 3,
      above: 2200,
    })),
    prealps: [{ ...DRIFTS, level: 2, above: 1600 }],
    south: [OLD_SNOW],
    far: [CALM],
  },
  spring: {
    core: [{ ...OLD_SNOW, subdivision: "minus" }, ...thaw(3)],
    flank: [CALM, ...thaw(3)],
    northGrisons: [CALM, ...thaw(3)],
    valais: [{ ...OLD_SNOW, above: 2800 }, ...thaw(3)],
    inner: [{ ...OLD_SNOW, subdivision: "plus" }, ...thaw(3)],
    prealps: [CALM, ...thaw(2)],
    south: [{ ...OLD_SNOW, subdivision: "minus" }, ...thaw(2)],
    far: [],
  },
  level5: {
    core: [{ ...SNOWFALL, text: "extreme", level: 5, above: 1400 }],
    flank: [
      { ...SNOWFALL, subdivision: "plus", above: 1600 },
      { ...GLIDING, level: 3 },
    ],
    northGrisons: [{ ...SNOWFALL, subdivision: "plus" }],
    valais: [{ ...SNOWFALL, subdivision: "neutral" }],
    inner: [SNOWFALL],
    prealps: [{ ...SETTLING, subdivision: "plus", above: 1400 }, GLIDING],
    south: [{ ...DRIFTS, subdivision: "neutral" }],
    far: [{ ...DRIFTS, level: 2, above: 1400 }],
  },
};

/** No problems means that the region is not rated. */
export function problemsAt(place: Place, story: Story): SampleProblem[] {
  return place.part === PARTS.plateau ? [] : SITUATIONS[story][getBelt(place)];
}

/** Days from the bulletin's day and how far their level lies from its own, in the order that SLF sends. */
export const EVOLUTIONS: Record<Story, [days: number, levels: number][]> = {
  normal: [
    [0, 0],
    [1, -1],
    [-1, 0],
    [-2, -1],
    [-3, -1],
    [-4, -1],
  ],
  spring: [
    [0, 0],
    [1, 0],
    [-1, 0],
    [-2, -1],
    [-3, -1],
    [-4, -1],
  ],
  level5: [
    [0, 0],
    [1, -1],
    [-1, -1],
    [-2, -1],
    [-3, -2],
    [-4, -2],
  ],
};
