import { rivers, type Spot } from "../land/courses";
import { streamsIn } from "../land/drainage";
import { pointOf } from "../land/surface";
import { createMemo, lazy } from "../memo";
import {
  boxOfPoints,
  boxOfTile,
  contains,
  distanceM,
  grown,
  MODEL_BOX,
  overlaps,
  tilesIn,
  type Box,
  type Point,
  type Tile,
} from "../plane";
import { DISTRICT_ZOOM, exactTop, summitOf } from "./summits";
import { survey, wayTo, type RouteKind } from "./wayfinding";

/** Where a route will lie is known before the costly search for its line. */
type Plan = { box: Box; line: () => Point[] };

const LONGEST_APPROACH_M = 4000;
const DETOUR_M = 700;
const LOWEST_SKI_SUMMIT_M = 1500;
const LEAST_SKI_CLIMB_M = 450;
const SNOWSHOE_REACH_M = 1700;
const SNOWSHOE_STARTS_M = { from: 900, to: 1850 };
const MOST_SNOWSHOE_CLIMB_M = 550;
const LEAST_SNOWSHOE_DISTANCE_M = 900;
/** Metres of height that one more metre of way must be worth. */
const WORTHWHILE = { approach: 0.14, snowshoe: 0.05 };
const TRAILHEAD_CATCHMENT_KM2 = 15;

const plans = createMemo<Plan | null>(20_000);

function trailheadsIn(box: Box): Spot[] {
  return [
    ...rivers().filter((river) => overlaps(river.box, box)),
    ...streamsIn(box, TRAILHEAD_CATCHMENT_KM2),
  ]
    .flatMap(({ spots }) => spots.filter((_, index) => index % 4 === 2))
    .filter((spot) => contains(box, spot));
}

function least<Item>(
  items: Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.min(...measures))];
}

/** From a valley nearby to the district's summit. */
function planSki(district: Tile): Plan | null {
  const summit = summitOf(district);
  if (!summit || summit.elevationM < LOWEST_SKI_SUMMIT_M) return null;
  const start = least(
    trailheadsIn(grown(boxOfPoints([summit]), LONGEST_APPROACH_M)),
    (spot) => spot.elevationM + WORTHWHILE.approach * distanceM(spot, summit),
  );
  if (!start || summit.elevationM - start.elevationM < LEAST_SKI_CLIMB_M)
    return null;
  const box = grown(boxOfPoints([start, summit]), DETOUR_M);
  const line = lazy(() => {
    const top = exactTop(summit);
    return wayTo(survey(box, "ski", start, top), top);
  });
  return { box, line };
}

/** From the district's valley to the highest ground that a gentle walk reaches. */
function planSnowshoe(district: Tile): Plan | null {
  const starts = trailheadsIn(boxOfTile(district)).filter(
    ({ elevationM }) =>
      elevationM > SNOWSHOE_STARTS_M.from && elevationM < SNOWSHOE_STARTS_M.to,
  );
  const start = least(starts, ({ elevationM }) => elevationM);
  if (!start) return null;
  const box = grown(boxOfPoints([start]), SNOWSHOE_REACH_M);
  const line = lazy(() => {
    const ways = survey(box, "snowshoe", start);
    const { surface, efforts } = ways;
    const worth = efforts.map(
      (effort, at) =>
        Math.min(
          surface.heightsM[at] ?? 0,
          start.elevationM + MOST_SNOWSHOE_CLIMB_M,
        ) -
        WORTHWHILE.snowshoe * effort,
    );
    const best = worth.reduce((a, b) => (a > b ? a : b));
    const goal = pointOf(surface, worth.indexOf(best));
    return distanceM(start, goal) < LEAST_SNOWSHOE_DISTANCE_M
      ? []
      : wayTo(ways, goal);
  });
  return { box, line };
}

/** The routes that may touch the box, each from the valley upward. */
export function routesIn(box: Box, kind: RouteKind): Point[][] {
  return tilesIn(grown(box, LONGEST_APPROACH_M + DETOUR_M), DISTRICT_ZOOM)
    .filter((district) =>
      overlaps(boxOfTile(district), grown(MODEL_BOX, -3 * LONGEST_APPROACH_M)),
    )
    .flatMap(
      (district) =>
        plans(`${kind}/${district.x}/${district.y}`, () =>
          (kind === "ski" ? planSki : planSnowshoe)(district),
        ) ?? [],
    )
    .filter((plan) => overlaps(plan.box, box))
    .map((plan) => plan.line())
    .filter((line) => line.length > 0);
}
