import type { ProblemType, Region } from "../bulletin";

export type ProblemInRegions = { type: ProblemType; regions: Region[] };

/** Each problem once, with the regions that have it. The one at the highest level comes first. */
export function problemsInRegions(regions: Region[]): ProblemInRegions[] {
  const found = new Map<ProblemType, { level: number; where: Set<Region> }>();
  for (const region of regions) {
    if (!region.forecast) continue;
    const { problemDetails, dangerLevel } = region.forecast;
    for (const { type, rating } of problemDetails) {
      const { level = 0, where = new Set<Region>() } = found.get(type) ?? {};
      found.set(type, {
        level: Math.max(level, rating?.level ?? dangerLevel),
        where: where.add(region),
      });
    }
  }
  return [...found]
    .sort(([, a], [, b]) => b.level - a.level)
    .map(([type, { where }]) => ({ type, regions: [...where] }));
}
