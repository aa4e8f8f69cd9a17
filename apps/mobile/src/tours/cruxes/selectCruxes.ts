import { compareMatches, type RatedCrux } from "@lavina/domain";

function compareSeverity(a: RatedCrux, b: RatedCrux): number {
  const [matchA, matchB] = [a.matches[0], b.matches[0]];
  const matchOrder =
    matchA && matchB
      ? compareMatches(matchA, matchB)
      : b.matches.length - a.matches.length;
  return matchOrder || b.steepestDeg - a.steepestDeg;
}

/** For a picture with room for `maxCount` numbers: the most severe cruxes, most severe first. */
export function selectCruxes(
  cruxes: RatedCrux[],
  maxCount: number,
): RatedCrux[] {
  return [...cruxes].sort(compareSeverity).slice(0, maxCount);
}
