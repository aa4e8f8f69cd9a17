import {
  getForecastAreas,
  getLabelPoints,
  groupForecasts,
  joinRegions,
  mergeRegions,
  searchRegions,
  shapeContains,
} from "@lavina/domain";
import { createInstituteClient } from "@lavina/institute";
import { readIssue } from "../support/issues";
import { readSeason, recording, SEASON_MONTHS } from "../support/recordings";

function sortGroups(groups) {
  return groups.map((regionIds) => [...regionIds].sort()).sort();
}

it.each(SEASON_MONTHS)(
  "recovers SLF's groups from every issue of %s, split by region",
  async (month) => {
    for (const bulletins of readSeason(month)) {
      const { regions } = await readIssue(
        ...bulletins.flatMap((bulletin) =>
          bulletin.regions.map((region) => ({
            ...bulletin,
            regions: [region],
          })),
        ),
      );
      expect(
        sortGroups(groupForecasts(regions).map((group) => group.regionIds)),
      ).toEqual(
        sortGroups(
          bulletins.map(({ regions }) =>
            regions.map(({ regionID }) => regionID),
          ),
        ),
      );
    }
  },
);

describe("27 March", () => {
  let regions;
  beforeAll(async () => {
    const { shapes } = await createInstituteClient({
      baseUrl: "http://127.0.0.1",
      fetch: async () =>
        new Response(
          recording("bulletins/regions/CH_micro-regions.geojson.json"),
        ),
    }).getRegionShapes();
    const { bulletins } = JSON.parse(
      recording("bulletins/issues/2026-03-27-en.json"),
    );
    regions = joinRegions(await readIssue(...bulletins), shapes);
  });

  it("has ten areas, with every label point in one of the area's regions", () => {
    const areas = getForecastAreas(regions);
    expect(areas).toHaveLength(10);
    for (const { regions: members, regionIds } of areas) {
      for (const point of getLabelPoints(mergeRegions(members)))
        expect(regionIds).toContain(
          regions.find(({ polygon }) => shapeContains(polygon, point)).id,
        );
    }
  });

  it.each([
    ["Crans-Montana", "CH-4121"],
    ["Davos Dorf", "CH-5123"],
    ["Saas-Fee", "CH-4223"],
    ["Verbier", "CH-4115"],
  ])("finds %s", (query, id) => {
    expect(searchRegions(regions, query).map(({ id }) => id)).toEqual([id]);
  });
});
