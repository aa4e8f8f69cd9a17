import { compareRatings, ratingDuring } from "./levels";
import { coveringZone, isWet } from "./problems";
import {
  ASPECTS,
  PROBLEM_TYPES,
  type Aspect,
  type Danger,
  type ElevationBand,
  type Period,
  type PeriodRating,
  type ProblemType,
  type Rating,
} from "./types";

export type Direction = "up" | "down";

/** What a change applies to: one kind of avalanche, the region's own level, or one problem. */
export type ChangeScope = "dry" | "wet" | "region" | ProblemType;

export type ForecastChange = {
  direction: Direction;
  scope: ChangeScope;
  /** The danger level concerned: the current one for a rise, the previous one for a fall. */
  level: number;
} & (
  | { type: "rating"; period: Period; from: Rating | null; to: Rating | null }
  | { type: "problem"; scope: ProblemType }
  | {
      type: "elevation";
      bound: keyof ElevationBand;
      from: ElevationBand | null;
      to: ElevationBand | null;
    }
  | { type: "aspects"; changed: Aspect[]; to: Aspect[] }
);

/** The other types say that no problem stands out. */
const NAMED_PROBLEMS = PROBLEM_TYPES.filter(
  (type): boolean =>
    type !== "no_distinct_avalanche_problem" && type !== "favourable_situation",
);

function isInScope(inner: ChangeScope, outer: ChangeScope): boolean {
  if (inner === "region" || inner === "dry" || inner === "wet")
    return inner === outer;
  return outer === inner || outer === (isWet({ type: inner }) ? "wet" : "dry");
}

/** The part of `danger` in `scope`. A problem with no rating of its own takes the region's. */
function selectScope(danger: Danger, scope: ChangeScope): Danger {
  const problemDetails = danger.problemDetails.filter((problem) =>
    isInScope(problem.type, scope),
  );
  const ratings = problemDetails.flatMap(
    ({ rating, period }): PeriodRating[] => {
      const effectiveRating = rating ?? ratingDuring(danger, period);
      return effectiveRating ? [{ ...effectiveRating, period }] : [];
    },
  );
  return { ratings, problemDetails };
}

function getLevel({ ratings }: Danger): number {
  return Math.max(0, ...ratings.map((rating) => rating.level));
}

function isSameRating(a: Rating | null, b: Rating | null): boolean {
  return a?.level === b?.level && a?.subdivision === b?.subdivision;
}

function diffRatings(
  scope: ChangeScope,
  previous: Danger,
  current: Danger,
): ForecastChange[] {
  const isConstant = [previous, current].every((danger) =>
    isSameRating(
      ratingDuring(danger, "earlier"),
      ratingDuring(danger, "later"),
    ),
  );
  const periods: Period[] = isConstant ? ["allDay"] : ["earlier", "later"];
  return periods.flatMap((period): ForecastChange[] => {
    const from = ratingDuring(previous, period);
    const to = ratingDuring(current, period);
    const order =
      from && to
        ? compareRatings(to, from)
        : (to?.level ?? 0) - (from?.level ?? 0);
    if (order === 0) return [];
    const direction = order > 0 ? "up" : "down";
    const level = Math.max(from?.level ?? 0, to?.level ?? 0);
    return [{ type: "rating", direction, scope, level, period, from, to }];
  });
}

/** Null if the bound is equal. The treeline has no fixed height, so a move to or from it is a rise. */
function compareBound(
  bound: keyof ElevationBand,
  previous: ElevationBand | null,
  current: ElevationBand | null,
): Direction | null {
  const from = previous?.[bound] ?? null;
  const to = current?.[bound] ?? null;
  if (from === to) return null;
  if (from === null) return "down";
  if (typeof from !== "number" || typeof to !== "number") return "up";
  const isWider = bound === "above" ? to < from : to > from;
  return isWider ? "up" : "down";
}

/** Unstated aspects count as all. */
function subtractAspects(minuend: Aspect[], subtrahend: Aspect[]): Aspect[] {
  if (subtrahend.length === 0) return [];
  return (minuend.length === 0 ? ASPECTS : minuend).filter(
    (aspect) => !subtrahend.includes(aspect),
  );
}

function diffZones(
  scope: ChangeScope,
  previous: Danger,
  current: Danger,
): ForecastChange[] {
  const from = coveringZone(previous.problemDetails);
  const to = coveringZone(current.problemDetails);
  const levels = { up: getLevel(current), down: getLevel(previous) };
  const changes: ForecastChange[] = [];
  for (const bound of ["above", "below"] as const) {
    const direction = compareBound(bound, from.band, to.band);
    if (direction)
      changes.push({
        type: "elevation",
        direction,
        scope,
        level: levels[direction],
        bound,
        from: from.band,
        to: to.band,
      });
  }
  for (const [direction, changed] of [
    ["up", subtractAspects(to.aspects, from.aspects)],
    ["down", subtractAspects(from.aspects, to.aspects)],
  ] as const) {
    if (changed.length > 0)
      changes.push({
        type: "aspects",
        direction,
        scope,
        level: levels[direction],
        changed,
        to: to.aspects,
      });
  }
  return changes;
}

function diffScope(
  scope: Exclude<ChangeScope, "region">,
  previousDanger: Danger,
  currentDanger: Danger,
): ForecastChange[] {
  const previous = selectScope(previousDanger, scope);
  const current = selectScope(currentDanger, scope);
  const problems = [...previous.problemDetails, ...current.problemDetails];
  if (problems.length === 0) return [];
  if (previous.problemDetails.length > 0 && current.problemDetails.length > 0)
    return [
      ...diffRatings(scope, previous, current),
      ...diffZones(scope, previous, current),
    ];

  // A kind that comes or goes is reported through its problems, if it has a named one.
  if (scope === "dry" || scope === "wet")
    return problems.some(({ type }) => NAMED_PROBLEMS.includes(type))
      ? []
      : diffRatings(scope, previous, current);
  const direction = current.problemDetails.length > 0 ? "up" : "down";
  const level = Math.max(getLevel(previous), getLevel(current));
  return [{ type: "problem", direction, scope, level }];
}

/** Whether `change` only repeats `kindChange`, which is a change of dry or wet danger. */
function isDuplicate(
  change: ForecastChange,
  kindChange: ForecastChange,
): boolean {
  const { scope } = change;
  if (scope !== "region" && !isInScope(scope, kindChange.scope)) return false;
  if (change.direction !== kindChange.direction) return false;
  if (change.type !== "rating" || kindChange.type !== "rating")
    return change.type === kindChange.type;
  return (
    [change.period, "allDay"].includes(kindChange.period) &&
    change.from?.level === kindChange.from?.level &&
    change.to?.level === kindChange.to?.level
  );
}

/** At one level: whole levels, then subdivisions, problems, elevations and aspects. */
function getWeight(change: ForecastChange): number {
  if (change.type !== "rating")
    return { problem: 3, elevation: 2, aspects: 1 }[change.type];
  const { from, to } = change;
  return 4 + (from && to ? Math.abs(to.level - from.level) : 0);
}

/** Sort order: rises before falls, and within each the highest level first. */
export function compareChanges(a: ForecastChange, b: ForecastChange): number {
  if (a.direction !== b.direction) return a.direction === "up" ? -1 : 1;
  return b.level - a.level || getWeight(b) - getWeight(a);
}

/** Every change from `previous` to `current`, the worst rise first. Texts are not compared. */
export function compareForecasts(
  previous: Danger,
  current: Danger,
): ForecastChange[] {
  const kindChanges = [
    ...diffScope("dry", previous, current),
    ...diffScope("wet", previous, current),
  ];
  const otherChanges = [
    ...diffRatings("region", previous, current),
    ...NAMED_PROBLEMS.flatMap((type) => diffScope(type, previous, current)),
  ].filter(
    (change) => !kindChanges.some((other) => isDuplicate(change, other)),
  );
  return [...kindChanges, ...otherChanges].sort(compareChanges);
}
