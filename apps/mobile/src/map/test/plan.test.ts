import {
  bboxContains,
  coordinateAt,
  DEFAULT_SETTINGS,
  latToTileY,
  lonToTileX,
  TILE_LAYERS,
} from "@lavina/domain";
import fc from "fast-check";
import { planShade, slopeGapIn } from "../plan/gaps";
import { planOverlays } from "../plan/overlays";
import { planZoomRange } from "../plan/zoom";
import { FIRST_VIEW, wantedLayers } from "../view";
import { around, CATALOGUE, DAVOS, heldIn, PHONE } from "./fixtures";

const WIDE_AREA = heldIn(around(DAVOS, 0.2));
const SMALL_AREA = heldIn(around(DAVOS, 0.005), 14);

function plan(
  { status = "online", isSlow = false, recoveries = 0, ...changes } = {},
  view = {},
) {
  const sources = {
    layers: ["base", "topo", "slope"],
    countries: ["CH"],
    catalogue: CATALOGUE,
    held: null,
    reach: { status, isSlow, recoveries },
    serverTemplate: (layer) => `https://institute.test/tiles/${layer}/`,
    ...changes,
  };
  const camera = { ...DAVOS, zoom: 13, ...view };
  const overlays = planOverlays(sources, camera, PHONE).sort(
    (a, b) => b.depth - a.depth,
  );
  return {
    keys: overlays.map(({ key }) => key),
    /** Bottom first, as "https slope" or "file slope". */
    stack: overlays.map(({ urlTemplate }) =>
      urlTemplate.replace(/:.*tiles\/(\w+).*/, " $1"),
    ),
    shade: planShade(sources, camera, PHONE),
    gap: slopeGapIn(sources, camera, PHONE),
    ...planZoomRange(sources, camera, PHONE),
  };
}

it("draws from the server where nothing is downloaded", () => {
  expect(plan()).toMatchObject({
    stack: ["https base", "https topo", "https slope"],
    shade: [],
    gap: null,
    minZoom: 6,
    maxZoom: 16,
  });
});

it.each(["online", "unanswered", "disconnected"])(
  "draws only from files inside an area when %s",
  (status) => {
    expect(plan({ status, isSlow: true, held: WIDE_AREA })).toMatchObject({
      stack: ["file base", "file topo", "file slope"],
      gap: null,
    });
  },
);

it("puts opaque files between the two slope layers at an area's edge", () => {
  expect(plan({ held: SMALL_AREA }).stack.slice(2)).toEqual([
    "https slope",
    "file base",
    "file topo",
    "file slope",
  ]);
});

it("lays the server's routes over an area from before routes", () => {
  const held = heldIn(around(DAVOS, 0.2), 15, ["base", "topo", "slope"]);
  expect(plan({ held, layers: TILE_LAYERS }).stack.slice(2)).toEqual([
    "file slope",
    "https skiRoutes",
    "https snowshoeRoutes",
  ]);
});

it("draws files without a catalogue", () => {
  expect(
    plan({ status: "disconnected", catalogue: null, held: WIDE_AREA }),
  ).toMatchObject({
    stack: ["file base", "file topo", "file slope"],
    gap: null,
  });
});

it("reloads files after a download, and the server's tiles after an outage", () => {
  const before = plan({ held: SMALL_AREA });
  const reloaded = ({ keys, stack }) =>
    stack.filter((_, index) => !before.keys.includes(keys[index]));
  expect(reloaded(plan({ held: { ...SMALL_AREA, revision: 2 } }))).toEqual(
    before.stack.slice(3),
  );
  expect(reloaded(plan({ held: SMALL_AREA, recoveries: 1 }))).toEqual(
    before.stack.slice(0, 3),
  );
  expect(reloaded(plan({ held: SMALL_AREA, status: "unanswered" }))).toEqual(
    [],
  );
});

it("reloads slope files when the topo layer is enabled", () => {
  const getSlopeOverlayKey = (layers) =>
    plan({ held: SMALL_AREA, layers }).keys.at(-1);
  expect(getSlopeOverlayKey(["base", "topo", "slope"])).not.toBe(
    getSlopeOverlayKey(["base", "slope"]),
  );
});

it.each([
  ["zoomedOut", {}, { zoom: 9.9 }],
  ["notCovered", {}, { lon: 13.99 }],
  ["notCovered", { status: "disconnected" }, { lon: 13.99 }],
  ["switchedOff", { layers: ["base"] }, {}],
  ["loading", { catalogue: null }, {}],
  ["loading", { isSlow: true, held: SMALL_AREA }, {}],
  ["unanswered", { status: "unanswered", held: SMALL_AREA }, {}],
  ["disconnected", { status: "disconnected" }, {}],
])("says that slope is missing when %s", (gap, sources, view) => {
  expect(plan(sources, view).gap).toBe(gap);
});

it("stops the zoom where the files do, but only offline and near them", () => {
  const offline = { status: "disconnected", held: SMALL_AREA };
  expect(plan(offline)).toMatchObject({ minZoom: 10, maxZoom: 14 });
  expect(plan(offline, { lon: 7 })).toMatchObject({ minZoom: 6, maxZoom: 16 });
  expect(plan({ held: SMALL_AREA })).toMatchObject({ minZoom: 6, maxZoom: 16 });
});

it("shows every point's slope from a file or the server, or else shades it once and says so", () => {
  const steps = (min, max, step) =>
    fc.integer({ min, max }).map((count) => count * step);
  const situations = fc.record({
    status: fc.constantFrom("online", "unanswered", "disconnected"),
    areaDeg: steps(1, 100, 0.001),
    maxZoom: steps(10, 16, 1),
    north: steps(-100, 100, 0.001),
    east: steps(-100, 100, 0.001),
    zoom: steps(40, 64, 0.25),
    x: steps(0, PHONE.width, 1),
    y: steps(0, PHONE.height, 1),
    levelOf: fc.constantFrom(Math.floor, Math.ceil),
  });
  fc.assert(
    fc.property(situations, ({ status, zoom, ...given }) => {
      const held = heldIn(around(DAVOS, given.areaDeg), given.maxZoom);
      const camera = {
        lat: DAVOS.lat + given.north,
        lon: DAVOS.lon + given.east,
        zoom,
      };
      const { stack, shade, gap } = plan({ status, held }, camera);
      const point = coordinateAt(camera, PHONE, given);
      const shadeCount = shade.filter((box) => bboxContains(box, point)).length;
      const isHeldAt = (z) =>
        held.layersAt(
          z,
          Math.floor(lonToTileX(point.lon, z)),
          Math.floor(latToTileY(point.lat, z)),
        ).length > 0;

      if (isHeldAt(given.levelOf(zoom))) expect(stack).toContain("file slope");
      else if (status === "online") expect(stack).toContain("https slope");
      else expect([shadeCount, gap]).toEqual([1, status]);
      if (status === "online" || isHeldAt(Math.ceil(zoom)))
        expect(shadeCount).toBe(0);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

it("hides routes until the warning is accepted, whatever is stored", () => {
  const choices = {
    ...FIRST_VIEW.choices,
    skiRoutes: true,
    snowshoeRoutes: true,
  };
  expect(wantedLayers(choices, DEFAULT_SETTINGS)).toEqual([
    "base",
    "topo",
    "slope",
  ]);
  expect(
    wantedLayers(choices, { ...DEFAULT_SETTINGS, routeWarningAccepted: true }),
  ).toEqual(TILE_LAYERS);
});

it("asks for no topo map without a licensed country", () => {
  expect(
    wantedLayers(FIRST_VIEW.choices, {
      ...DEFAULT_SETTINGS,
      licensedRegions: [],
    }),
  ).toEqual(["base", "slope"]);
});
