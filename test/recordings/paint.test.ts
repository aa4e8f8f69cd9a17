import {
  createLocator,
  joinRegions,
  listTiles,
  tilesOfBBox,
} from "@lavina/domain";
import { createInstituteClient } from "@lavina/institute";
import {
  CellClass,
  classifyGrid,
} from "../../apps/mobile/src/map/bulletin/classifyGrid";
import { createPaintSpec } from "../../apps/mobile/src/map/bulletin/paintSpec";
import { classifyCellByCell, countDifferences } from "../support/paint";
import { loadRealTerrain } from "../support/realTerrain";
import { recording } from "../support/recordings";

/** The Sulzfluh, on the Austrian border. */
const TILES = listTiles(tilesOfBBox([9.83, 47.0, 9.86, 47.015], 14, 14));
const { getGrid } = loadRealTerrain();

function createClient(file) {
  return createInstituteClient({
    baseUrl: "http://institute.test",
    fetch: async () => new Response(recording(`bulletins/${file}`)),
  });
}

it.each(["2023-12-18", "2026-03-27", "2026-04-05", "2026-04-08"])(
  "paints real terrain on %s as the point card reads it, cell by cell",
  async (date) => {
    const issue = await createClient(`issues/${date}-en.json`).getIssue("en");
    const { shapes } = await createClient(
      "regions/CH_micro-regions.geojson.json",
    ).getRegionShapes();
    const regions = joinRegions(issue, shapes);
    const regionAt = createLocator(regions);
    const spec = createPaintSpec(regions);

    const actual = TILES.flatMap((tile) => [
      ...classifyGrid(tile, getGrid(tile), spec.regions),
    ]);
    const expected = TILES.flatMap((tile) => [
      ...classifyCellByCell(tile, getGrid(tile), regionAt),
    ]);
    expect(countDifferences(actual, expected)).toBe(0);
    expect(
      actual.some(
        (value) => value > CellClass.clear && value < CellClass.unknown,
      ),
    ).toBe(true);
  },
);
