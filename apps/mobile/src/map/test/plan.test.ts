import {
  coordinateAt,
  DEFAULT_SETTINGS,
  EMPTY_WALLET,
  getDownloadedLayers,
  locateCell,
  TILE_LAYERS,
} from "@lavina/domain";
import fc from "fast-check";
import { findGaps } from "../plan/gaps";
import { planOverlays } from "../plan/overlays";
import { FIRST_VIEW, listChosenLayers } from "../view";
import { around, CATALOGUE, createAreaWallet, DAVOS, PHONE } from "./fixtures";

const ESSENTIAL_LAYERS = ["base", "topo", "slope"];
const FILE_STACK = ["file base", "file topo", "file slope"];
const WIDE_AREA = createAreaWallet(around(DAVOS, 0.2));
const SMALL_AREA = createAreaWallet(around(DAVOS, 0.005), 14);
const AREA_WITHOUT_ROUTES = createAreaWallet(
  around(DAVOS, 0.2),
  15,
  ESSENTIAL_LAYERS,
);

function planMap(
  {
    status = "online",
    recoveryCount = 0,
    fileRevision = 0,
    wallet = EMPTY_WALLET,
    ...changes
  } = {},
  cameraChanges = {},
) {
  const sources = {
    ...wallet,
    layers: ESSENTIAL_LAYERS,
    countries: ["CH"],
    catalogue: CATALOGUE,
    server: { status, recoveryCount },
    getServerTemplate: (layers) => `server ${layers.join("+")}`,
    getFileUrl: (path) => `file ${path.split("/")[0]}`,
    ...changes,
  };
  const viewport = {
    camera: { ...DAVOS, zoom: 13, ...cameraChanges },
    size: PHONE,
  };
  const overlays = planOverlays(sources, viewport, fileRevision).sort(
    (a, b) => a.zIndex - b.zIndex,
  );
  return {
    keys: overlays.map(({ key }) => key),
    /** Bottom first. */
    stack: overlays.map(({ urlTemplate }) => urlTemplate),
    gaps: findGaps(sources, viewport),
  };
}

describe("the overlays", () => {
  it("take ground and slope from the server as one image", () => {
    expect(planMap().stack).toEqual(["server base+topo+slope"]);
  });

  it("leave slope out below its lowest zoom", () => {
    expect(planMap({}, { zoom: 9.9 }).stack).toEqual(["server base+topo"]);
  });

  it.each(["online", "unanswered", "disconnected"])(
    "come only from files inside an area when %s",
    (status) => {
      expect(planMap({ status, wallet: WIDE_AREA }).stack).toEqual(FILE_STACK);
    },
  );

  it("put the files over the server's image at an area's edge", () => {
    expect(planMap({ wallet: SMALL_AREA }).stack).toEqual([
      "server base+topo+slope",
      ...FILE_STACK,
    ]);
  });

  it("put the server's routes over an area from before routes", () => {
    expect(
      planMap({ wallet: AREA_WITHOUT_ROUTES, layers: TILE_LAYERS }).stack,
    ).toEqual([...FILE_STACK, "server skiRoutes", "server snowshoeRoutes"]);
  });

  it.each(TILE_LAYERS)("draw the %s layer from both sources", (layer) => {
    const { stack } = planMap({ wallet: SMALL_AREA, layers: TILE_LAYERS });
    expect(stack.filter((name) => name.includes(layer))).toEqual([
      expect.stringMatching(/^server/),
      `file ${layer}`,
    ]);
  });

  it("need no catalogue", () => {
    const sources = {
      status: "disconnected",
      catalogue: null,
      wallet: WIDE_AREA,
    };
    expect(planMap(sources).stack).toEqual(FILE_STACK);
  });

  it.each([
    ["the files after they change", { fileRevision: 1 }, FILE_STACK],
    [
      "the server's image after an outage",
      { recoveryCount: 1 },
      ["server base+topo+slope"],
    ],
    ["nothing when the server stops answering", { status: "unanswered" }, []],
  ])("reload %s", (_, changes, expected) => {
    const keysBefore = planMap({ wallet: SMALL_AREA }).keys;
    const { keys, stack } = planMap({ wallet: SMALL_AREA, ...changes });
    expect(
      stack.filter((_, index) => !keysBefore.includes(keys[index])),
    ).toEqual(expected);
  });

  it("reload slope files when the topo layer is enabled", () => {
    const getSlopeKey = (layers) =>
      planMap({ wallet: SMALL_AREA, layers }).keys.at(-1);
    expect(getSlopeKey(ESSENTIAL_LAYERS)).not.toBe(
      getSlopeKey(["base", "slope"]),
    );
  });

  it("give every point slope from a file or the server, or no map and a note", () => {
    const createSteps = (min, max, step) =>
      fc.integer({ min, max }).map((count) => count * step);
    const situations = fc.record({
      status: fc.constantFrom("online", "unanswered", "disconnected"),
      areaDeg: createSteps(1, 100, 0.001),
      maxZoom: createSteps(10, 16, 1),
      lat: createSteps(-100, 100, 0.001).map((offset) => DAVOS.lat + offset),
      lon: createSteps(-100, 100, 0.001).map((offset) => DAVOS.lon + offset),
      zoom: createSteps(40, 64, 0.25),
      x: createSteps(0, PHONE.width, 1),
      y: createSteps(0, PHONE.height, 1),
      roundZoom: fc.constantFrom(Math.floor, Math.ceil),
    });
    fc.assert(
      fc.property(situations, ({ status, lat, lon, zoom, ...given }) => {
        const wallet = createAreaWallet(
          around(DAVOS, given.areaDeg),
          given.maxZoom,
        );
        const camera = { lat, lon, zoom };
        const { stack, gaps } = planMap({ status, wallet }, camera);
        const { tile } = locateCell(
          coordinateAt(camera, PHONE, given),
          given.roundZoom(zoom),
        );

        if (getDownloadedLayers(wallet.downloaded, tile).length > 0)
          expect(stack).toContain("file slope");
        else if (status === "disconnected") expect(gaps.map).toBe(status);
        else expect(stack).toContain("server base+topo+slope");
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe("the gaps", () => {
  it.each([
    [null, {}, {}],
    ["zoomedOut", {}, { zoom: 9.9 }],
    ["notCovered", {}, { lon: 13.99 }],
    ["notCovered", { status: "disconnected" }, { lon: 13.99 }],
    ["switchedOff", { layers: ["base"] }, {}],
  ])("give %s as the cause of missing slope", (expected, sources, camera) => {
    expect(planMap(sources, camera).gaps.slope).toBe(expected);
  });

  it.each([
    ["unanswered", SMALL_AREA, "unanswered"],
    ["disconnected", SMALL_AREA, "disconnected"],
    ["disconnected", WIDE_AREA, null],
    ["online", SMALL_AREA, null],
  ])(
    "name the status %s only if the view needs the server",
    (status, wallet, expected) => {
      expect(planMap({ status, wallet }).gaps.map).toBe(expected);
    },
  );

  it.each([
    [true, AREA_WITHOUT_ROUTES, TILE_LAYERS],
    [false, AREA_WITHOUT_ROUTES, ESSENTIAL_LAYERS],
    [false, WIDE_AREA, TILE_LAYERS],
  ])(
    "say whether routes are on and not downloaded: %s",
    (expected, wallet, layers) => {
      expect(planMap({ wallet, layers }).gaps.lacksRoutes).toBe(expected);
    },
  );

  it.each([
    [14, "disconnected", { zoom: 16 }],
    [14, "disconnected", { zoom: 14.3 }],
    [10, "disconnected", { zoom: 8 }],
    [10, "disconnected", { zoom: 15, lon: 10.1 }],
    [null, "disconnected", { zoom: 13.5 }],
    [null, "disconnected", { zoom: 15, lon: 7 }],
    [14, "online", { zoom: 16 }],
    [null, "online", { zoom: 15, lon: 10.1 }],
  ])("offer zoom %s when %s at %j", (expected, status, camera) => {
    expect(
      planMap({ status, wallet: SMALL_AREA }, camera).gaps.downloadedZoom,
    ).toBe(expected);
  });
});

describe("the chosen layers", () => {
  it.each([
    [false, ESSENTIAL_LAYERS],
    [true, TILE_LAYERS],
  ])(
    "include stored routes only if the warning is accepted: %s",
    (routeWarningAccepted, expected) => {
      const choices = {
        ...FIRST_VIEW.choices,
        skiRoutes: true,
        snowshoeRoutes: true,
      };
      expect(
        listChosenLayers(choices, {
          ...DEFAULT_SETTINGS,
          routeWarningAccepted,
        }),
      ).toEqual(expected);
    },
  );

  it("include no topo map without a licensed country", () => {
    const settings = { ...DEFAULT_SETTINGS, licensedRegions: [] };
    expect(listChosenLayers(FIRST_VIEW.choices, settings)).toEqual([
      "base",
      "slope",
    ]);
  });
});
