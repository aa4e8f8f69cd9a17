import type { RatedCrux } from "@lavina/domain";
import { Palettes, SlopeMatchColors } from "../../constants";

const UNMATCHED_CRUX_COLOR = `${Palettes.dark.muted}B3`;

/** Groups cruxes by the colour of their strongest match. The strongest group is last, to lie on top. */
export function groupCruxesByColor(
  cruxes: RatedCrux[],
): { color: string; cruxes: RatedCrux[] }[] {
  return ([undefined, "borderline", "noZone", "named"] as const)
    .map((kind) => ({
      color: kind ? SlopeMatchColors[kind] : UNMATCHED_CRUX_COLOR,
      cruxes: cruxes.filter(({ matches }) => matches[0]?.kind === kind),
    }))
    .filter((group) => group.cruxes.length > 0);
}
