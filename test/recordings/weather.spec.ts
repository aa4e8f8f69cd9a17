import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { expect, test } from "../support/browser";
import { recording } from "../support/recordings";

test("the weather of CH-1234, whose centroid lies next door, is for a point inside it", async ({
  app,
  page,
}) => {
  const regions = recording("bulletins/regions/CH_micro-regions.geojson.json");
  const bulletin = recording("bulletins/issues/2026-03-27-en.json");
  Object.assign(app.institute.recordings, { regions, bulletin });
  const { name } = JSON.parse(bulletin)
    .bulletins.flatMap((part) => part.regions)
    .find(({ regionID }) => regionID === "CH-1234");

  await app.setTime("2026-03-27T09:00:00Z");
  await app.launch();
  await app.button("Find a region").click();
  await page.getByLabel("Region name").fill(name);
  await app.openRegion(name);
  const request = page.waitForRequest(/\/v1\/weather\?/);
  await app.button("Weather here").click();

  const query = new URL((await request).url()).searchParams;
  const point = [Number(query.get("lon")), Number(query.get("lat"))];
  const around = JSON.parse(regions).features.filter((region) =>
    booleanPointInPolygon(point, region),
  );
  expect(around.map(({ properties }) => properties.id)).toEqual(["CH-1234"]);
  await expect(app.text(`Weather · ${name}`)).toBeVisible();
  await expect(app.text(/^Forecast for \d+\sm$/)).toBeVisible();
});
