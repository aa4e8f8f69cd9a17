import { matchSlope, readCell, tileXToLon, tileYToLat } from "@lavina/domain";
import { CellClass } from "../../apps/mobile/src/map/bulletin/classifyGrid";

/** A grid's classes as the point card finds them: by a region look-up and a match for each cell. */
export function classifyCellByCell({ z, x, y }, grid, regionAt) {
  return Uint8Array.from({ length: 128 * 128 }, (_, index) => {
    const cell = readCell(grid, index);
    const forecast = regionAt({
      lon: tileXToLon(x + ((index % 128) + 0.5) / 128, z),
      lat: tileYToLat(y + ((index >> 7) + 0.5) / 128, z),
    })?.forecast;
    if (!cell || !forecast) return CellClass.unknown;
    const match = matchSlope(forecast, cell).find(
      ({ isSecondary }) => !isSecondary,
    );
    return CellClass[match?.kind ?? "clear"];
  });
}

export function countDifferences(actual, expected) {
  return actual.filter((value, index) => value !== expected[index]).length;
}
