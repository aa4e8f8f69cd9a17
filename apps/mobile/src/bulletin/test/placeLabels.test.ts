import { square } from "../../../../../test/support/caaml";
import { placeLabels } from "../map/placeLabels";

const VIEW = { width: 390, height: 250 };
const OVERVIEW_CAMERA = { zoom: 0.03, x: 0, y: 0 };

function createRegion(id, west, sizeDeg) {
  const coordinates = [[square(west, 46.75, sizeDeg)]];
  return { id, name: id, polygon: { type: "MultiPolygon", coordinates } };
}

/** `regionsByFigure` is in rank order. */
function labelAreas(
  regionsByFigure,
  camera = OVERVIEW_CAMERA,
  positionBox = null,
) {
  const areas = Object.entries(regionsByFigure).map(([figure, regions]) => ({
    regions,
    rating: { level: parseInt(figure) },
    figure,
    caption: "",
    rank: parseInt(figure),
  }));
  return placeLabels(areas, camera, VIEW, positionBox).figures.map(
    ({ figure }) => figure,
  );
}

it("labels each separate part of an area, however near", () => {
  const regions = [createRegion("a", 8, 0.25), createRegion("b", 8.5, 0.25)];
  expect(labelAreas({ "3+": regions })).toEqual(["3+", "3+"]);
});

it("repeats the label of a long part", () => {
  const belt = [0, 1, 2, 3, 4, 5].map((index) =>
    createRegion(`${index}`, 6.5 + index / 2, 0.5),
  );
  expect(labelAreas({ "3=": belt }).length).toBeGreaterThan(1);
});

it("does not label a part with no room", () => {
  expect(labelAreas({ "3+": [createRegion("a", 8, 0.03)] })).toEqual([]);
});

it("gives contested room to the higher level", () => {
  expect(
    labelAreas({
      "4−": [createRegion("a", 8, 0.25)],
      "2+": [createRegion("b", 8.25, 0.25)],
    }),
  ).toEqual(["4−"]);
});

it("does not hide a tiny patch of higher danger under a lower label", () => {
  expect(
    labelAreas({
      "4−": [createRegion("a", 8, 0.03)],
      "2+": [createRegion("b", 8.03, 0.125)],
    }),
  ).toEqual([]);
});

it("puts no label under the position dot, which would hide a part of it", () => {
  const areas = { "3+": [createRegion("a", 8, 0.25)] };
  const positionBox = { x: 0, y: -9, width: 11, height: 11 };
  expect(labelAreas(areas, OVERVIEW_CAMERA, positionBox)).toEqual([]);
});

it("moves a label that collides to another region of its area", () => {
  const belt = [1, 2, 3].map((index) =>
    createRegion(`${index}`, 8 + index / 8, 0.125),
  );
  expect(
    labelAreas({ "4−": [createRegion("a", 8, 0.125)], "2+": belt }),
  ).toEqual(["4−", "2+"]);
});

it("labels a zoomed area whose own label point is out of view", () => {
  const belt = [0, 1, 2, 3, 4, 5, 6].map((index) =>
    createRegion(`${index}`, 8 + index / 4, 0.25),
  );
  expect(labelAreas({ "3=": belt }, { zoom: 0.3, x: 0, y: 0 })).toContain("3=");
});
