import { plainText, type TextBlock } from "../text";
import {
  ASPECTS,
  type Aspect,
  type AvalancheProblem,
  type ElevationBand,
  type ElevationBound,
  type PeriodRating,
  type ProblemFacts,
  type ProblemType,
} from "./types";

export type CoreZone = { aspects: Aspect[]; band: ElevationBand | null };

/** A leading problem, with the types and slopes of all problems of its kind that share its level. */
export type LeadingProblem = AvalancheProblem & {
  isWet: boolean;
  types: ProblemType[];
};

export function isWet({ type }: { type: ProblemType }): boolean {
  return type === "wet_snow" || type === "gliding_snow";
}

function levelOf(problem: AvalancheProblem): number {
  return problem.rating?.level ?? 0;
}

function widestBound(
  bounds: (ElevationBound | null)[],
  pick: (...metres: number[]) => number,
): ElevationBound | null {
  if (bounds.every((bound) => bound === "treeline")) return "treeline";
  return bounds.every((bound) => typeof bound === "number")
    ? pick(...bounds)
    : null;
}

/** The smallest zone that leaves out none of the problems' slopes. */
export function coveringZone(problems: ProblemFacts[]): CoreZone {
  const bands = problems.map((problem) => problem.band);
  return {
    aspects: problems.every((problem) => problem.aspects.length > 0)
      ? ASPECTS.filter((aspect) =>
          problems.some((problem) => problem.aspects.includes(aspect)),
        )
      : [],
    band: bands.every((band) => band !== null)
      ? {
          above: widestBound(
            bands.map((band) => band.above),
            Math.min,
          ),
          below: widestBound(
            bands.map((band) => band.below),
            Math.max,
          ),
        }
      : null,
  };
}

/** The leading dry and the leading wet problem, so that neither hides the other; the higher first. */
export function leadingProblems(
  problems: AvalancheProblem[],
): LeadingProblem[] {
  const leading = [false, true].flatMap((wet) => {
    const ofKind = problems.filter((problem) => isWet(problem) === wet);
    const topLevel = Math.max(...ofKind.map(levelOf));
    const leaders = ofKind.filter((problem) => levelOf(problem) === topLevel);
    const leader =
      leaders.find((problem) => problem.period === "allDay") ?? leaders[0];
    const types = [...new Set(leaders.map((problem) => problem.type))];
    return leader
      ? [{ ...leader, ...coveringZone(leaders), isWet: wet, types }]
      : [];
  });
  return leading.sort((a, b) => levelOf(b) - levelOf(a));
}

/** The problem that a rating comes from; none if every problem is rated otherwise. */
export function problemBehind(
  rating: PeriodRating,
  problems: AvalancheProblem[],
): AvalancheProblem | null {
  const atLevel = problems.filter(
    (problem) => !problem.rating || problem.rating.level === rating.level,
  );
  const inPeriod = atLevel.filter(
    (problem) => problem.period === rating.period,
  );
  return (
    inPeriod.find(
      (problem) => problem.rating?.subdivision === rating.subdivision,
    ) ??
    inPeriod[0] ??
    atLevel[0] ??
    null
  );
}

export type ProblemGroup = { problems: AvalancheProblem[]; text: TextBlock[] };

/** The bulletin repeats one text for problems that belong together. */
export function groupByText(problems: AvalancheProblem[]): ProblemGroup[] {
  const groups = new Map<string | number, ProblemGroup>();
  problems.forEach((problem, index) => {
    const key = plainText(problem.text) || index;
    const group = groups.get(key) ?? { problems: [], text: problem.text };
    group.problems.push(problem);
    groups.set(key, group);
  });
  return [...groups.values()];
}
