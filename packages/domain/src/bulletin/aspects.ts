import { ASPECTS, type Aspect } from "./types";

/** The aspect so many sectors clockwise from north. */
export function aspectAt(sector: number): Aspect {
  return ASPECTS.at(sector % ASPECTS.length) ?? "N";
}

/** Groups aspects into clockwise runs: N, NE, E, W, NW is one run, from W to E. */
export function aspectArcs(aspects: readonly Aspect[]): Aspect[][] {
  const stated = new Set(aspects);
  if (stated.size === ASPECTS.length) return [[...ASPECTS]];
  return ASPECTS.flatMap((aspect, start) => {
    if (!stated.has(aspect) || stated.has(aspectAt(start - 1))) return [];
    const arc: Aspect[] = [];
    while (stated.has(aspectAt(start + arc.length)))
      arc.push(aspectAt(start + arc.length));
    return [arc];
  });
}
