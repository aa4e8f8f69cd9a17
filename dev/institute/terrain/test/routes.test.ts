import {
  latToTileY,
  lonToTileX,
  shapeContains,
  slopeClassOf,
  tileXToLon,
  tileYToLat,
} from "@lavina/domain";
import { SlopeColors } from "@lavina/mobile/src/constants";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import fc from "fast-check";
import { terrainAt } from "../model";
import { terrainRoutes } from "../routes";

// Jest cannot start the worker threads; test/e2e/terrain.spec.ts covers them.
jest.mock("../workshop", () => ({
  orderTile: jest.requireActual("../drawing/layers").drawTile,
  orderGrid: jest.requireActual("../elevationGrid").elevationGrid,
}));

const DAVOS = { lat: 46.765, lon: 9.85 };
const CHAMONIX = { lat: 45.923, lon: 6.87 };
const AOSTA = { lat: 45.735, lon: 7.32 };
const ISCHGL = { lat: 47.012, lon: 10.29 };
const ON_FRENCH_BORDER = { lat: 46.027, lon: 6.97 };
const ON_AUSTRIAN_BORDER = { lat: 47.013, lon: 9.839 };
const SYDNEY = { lat: -33.87, lon: 151.2 };

const get = (path, layerVersion = 2) =>
  terrainRoutes({ switches: { layerVersion } }).request(`/app/v1/${path}`);

function tileAt({ lat, lon }, z) {
  const [x, y] = [lonToTileX(lon, z), latToTileY(lat, z)].map(Math.floor);
  return {
    path: `${z}/${x}/${y}`,
    pointAt: (east, south) => ({
      lon: tileXToLon(x + east, z),
      lat: tileYToLat(y + south, z),
    }),
  };
}

async function pixelsOf(layer, point, z, query = "") {
  const reply = await get(
    `tiles/${layer}/${tileAt(point, z).path}.png${query}`,
  );
  const pen = createCanvas(256, 256).getContext("2d");
  pen.drawImage(await loadImage(Buffer.from(await reply.arrayBuffer())), 0, 0);
  return pen.getImageData(0, 0, 256, 256).data;
}

const shareWithAlpha = (pixels, alpha) =>
  pixels.filter((value, at) => at % 4 === 3 && value === alpha).length /
  256 ** 2;

describe("the catalogue", () => {
  test("is small, and says in the asked language that the terrain is generated", async () => {
    const text = await (await get("tiles/catalogue?lang=de")).text();
    expect(text.length).toBeLessThan(100_000);
    expect(JSON.parse(text).credit).toMatch(/Generiert.*BFS, GEOSTAT/);
  });

  test("puts each place on its country's map", async () => {
    const { topoMaps } = await (await get("tiles/catalogue")).json();
    const mapsAt = (point) =>
      topoMaps
        .filter(({ polygon }) => shapeContains(polygon, point))
        .map(({ country }) => country);
    expect([DAVOS, CHAMONIX, ISCHGL, AOSTA].map(mapsAt)).toEqual([
      ["CH"],
      ["FR"],
      ["AT"],
      [],
    ]);
  });

  test("has no route layers in version 1", async () => {
    const { layers } = await (await get("tiles/catalogue", 1)).json();
    expect(layers.map(({ id }) => id)).toEqual(["base", "topo", "slope"]);
  });
});

describe("tiles", () => {
  test.each([
    [DAVOS, 0],
    [DAVOS, 16],
    [SYDNEY, 12],
  ])("the base map is opaque at %j, zoom %i", async (point, z) => {
    expect(shareWithAlpha(await pixelsOf("base", point, z), 255)).toBe(1);
  });

  test.each([DAVOS, AOSTA])(
    "slope over base and topo is one opaque tile at %j",
    async (point) => {
      const pixels = await pixelsOf("slope", point, 12, "?under=base,topo");
      expect(shareWithAlpha(pixels, 255)).toBe(1);
    },
  );

  test("a combined tile does not exist below the slope layer's zooms", async () => {
    const reply = await get(
      `tiles/slope/${tileAt(DAVOS, 9).path}.png?under=base`,
    );
    expect(reply.status).toBe(404);
  });

  test.each([ON_FRENCH_BORDER, ON_AUSTRIAN_BORDER])(
    "topo ends at the border, and meets its neighbour with no gap, at %j",
    async (point) => {
      const swiss = await pixelsOf("topo", point, 12, "?countries=CH");
      expect(shareWithAlpha(swiss, 255)).toBeGreaterThan(0.02);
      expect(shareWithAlpha(swiss, 0)).toBeGreaterThan(0.02);
      expect(
        shareWithAlpha(
          await pixelsOf("topo", point, 12, "?countries=CH,FR,AT"),
          255,
        ),
      ).toBe(1);
    },
  );

  test.each(["slope", "skiRoutes", "snowshoeRoutes"])(
    "%s is clear where there is nothing to show",
    async (layer) => {
      expect(shareWithAlpha(await pixelsOf(layer, SYDNEY, 10), 0)).toBe(1);
    },
  );

  async function slopeClassesAt(z) {
    const pixels = await pixelsOf("slope", DAVOS, z);
    const samples = fc.sample(fc.noBias(fc.nat(256 ** 2 - 1)), {
      seed: 1,
      numRuns: 300,
    });
    const hasColor = (at, color) =>
      Buffer.from(color.slice(1), "hex").every(
        (value, channel) => Math.abs(value - pixels[4 * at + channel]) < 4,
      );
    const pointAt = (at) =>
      tileAt(DAVOS, z).pointAt(
        ((at % 256) + 0.5) / 256,
        ((at >> 8) + 0.5) / 256,
      );
    return {
      drawn: samples.map(
        (at) =>
          Object.keys(SlopeColors).find((name) =>
            hasColor(at, SlopeColors[name]),
          ) ?? "under30",
      ),
      pressed: samples.map((at) =>
        slopeClassOf(terrainAt(pointAt(at)).slopeDeg),
      ),
    };
  }

  test.each([12, 16])(
    "slope at zoom %i has the class of a long-press",
    async (z) => {
      const { drawn, pressed } = await slopeClassesAt(z);
      expect(drawn).toEqual(pressed);
    },
  );

  test("steep ground does not vanish at the slope layer's lowest zoom", async () => {
    const { drawn, pressed } = await slopeClassesAt(10);
    const steep = (classes) =>
      classes.filter((name) => name !== "under30").length;
    expect(steep(drawn)).toBeGreaterThan(0.85 * steep(pressed));
  });
});

test.each([
  `tiles/topo/${tileAt(AOSTA, 12).path}.png?countries=CH,FR,AT`,
  `tiles/topo/${tileAt(CHAMONIX, 14).path}.png?countries=CH,AT`,
  `tiles/topo/${tileAt(DAVOS, 12).path}.png?countries=`,
  `tiles/slope/${tileAt(DAVOS, 9).path}.png`,
  `tiles/base/${tileAt(DAVOS, 17).path}.png`,
  "tiles/base/2/4/0.png",
  "tiles/base/2/-1/0.png",
  "tiles/satellite/2/1/0.png",
  `elevation/grid/${tileAt(DAVOS, 9).path}.bin`,
  `elevation/grid/${tileAt(DAVOS, 15).path}.bin`,
])("%s does not exist", async (path) => {
  expect((await get(path)).status).toBe(404);
});

describe("elevation", () => {
  test("is the model's", async () => {
    const reply = await (
      await get(`elevation?lat=${DAVOS.lat}&lon=${DAVOS.lon}`)
    ).json();
    expect(reply.elevationM).toBeCloseTo(terrainAt(DAVOS).elevationM, 0);
    expect(reply.slopeDeg).toBeCloseTo(terrainAt(DAVOS).slopeDeg, 0);
  });

  test("is null outside the model", async () => {
    expect(await (await get("elevation?lat=0&lon=0")).json()).toEqual({
      elevationM: null,
      slopeDeg: null,
    });
  });

  test.each(["", "lat=46&lon=", "lat=north&lon=9", "lat=91&lon=9"])(
    "refuses ?%s",
    async (query) => {
      expect((await get(`elevation?${query}`)).status).toBe(400);
    },
  );
});

describe("a grid", () => {
  async function gridAt(point, z) {
    const bytes = Buffer.from(
      await (
        await get(`elevation/grid/${tileAt(point, z).path}.bin`)
      ).arrayBuffer(),
    );
    expect([bytes.toString("ascii", 0, 4), bytes.length]).toEqual([
      "LVG1",
      4 + 3 * 128 ** 2,
    ]);
    return (cell) => ({
      elevationM: bytes.readInt16LE(4 + 2 * cell),
      slopeDeg: bytes[4 + 2 * 128 ** 2 + cell],
    });
  }

  test.each([12, 14])(
    "at zoom %i has each cell's height and its steepest slope",
    async (z) => {
      const cellOf = await gridAt(DAVOS, z);
      const within = fc.noBias(fc.nat(100)).map((percent) => percent / 100);
      fc.assert(
        fc.property(
          fc.nat(128 ** 2 - 1),
          within,
          within,
          (cell, east, south) => {
            const at = (u, v) =>
              terrainAt(
                tileAt(DAVOS, z).pointAt(
                  ((cell % 128) + u) / 128,
                  ((cell >> 7) + v) / 128,
                ),
              );
            expect(
              Math.abs(cellOf(cell).elevationM - at(0.5, 0.5).elevationM),
            ).toBeLessThan(0.51);
            expect(
              at(east, south).slopeDeg - cellOf(cell).slopeDeg,
            ).toBeLessThan(1.1);
          },
        ),
        { seed: 1, numRuns: 500 },
      );
    },
  );

  test("has no data outside the model", async () => {
    expect((await gridAt(SYDNEY, 12))(77)).toEqual({
      elevationM: -32768,
      slopeDeg: 255,
    });
  });
});
