import { latToTileY, lonToTileX, TILE_LAYERS } from "@lavina/domain";

export const PHONE = { width: 390, height: 780 };
export const DAVOS = { lat: 46.765, lon: 9.85 };

function topoMap(country, name, scale, west, east) {
  const ring = [
    [west, 45],
    [east, 45],
    [east, 48],
    [west, 48],
    [west, 45],
  ];
  return {
    country,
    name,
    scale,
    polygon: { type: "MultiPolygon", coordinates: [[ring]] },
  };
}

export const CATALOGUE = {
  layerVersion: 2,
  tileSizePx: 512,
  credit: "Test terrain",
  layers: TILE_LAYERS.map((id) => ({
    id,
    minZoom: id === "base" || id === "topo" ? 0 : 10,
    maxZoom: 16,
    typicalBytes: 20_000,
  })),
  topoMaps: [
    topoMap("FR", "French topo", 25_000, 4, 7),
    topoMap("CH", "Swiss topo", 25_000, 7, 10.5),
    topoMap("AT", "Austrian topo", 50_000, 10.5, 13),
  ],
  slopeCoverage: [5, 44, 14, 48],
};

export const around = ({ lat, lon }, degrees) => [
  lon - degrees,
  lat - degrees,
  lon + degrees,
  lat + degrees,
];

/** A downloaded rectangle, from zoom 10. */
export function heldIn(
  [west, south, east, north],
  maxZoom = 15,
  layers = TILE_LAYERS,
) {
  return {
    revision: 1,
    urlTemplate: (layer) => `file:///tiles/${layer}/{z}/{x}/{y}.png`,
    layersAt: (z, x, y) =>
      z >= 10 &&
      z <= maxZoom &&
      x + 1 > lonToTileX(west, z) &&
      x <= lonToTileX(east, z) &&
      y + 1 > latToTileY(north, z) &&
      y <= latToTileY(south, z)
        ? layers
        : [],
    terrainAt: async ({ lon }) =>
      lon > west && lon < east
        ? { elevationM: 2222, slopeDeg: 41, cellSizeM: 13 }
        : null,
  };
}

export const createPngResponse = () =>
  new Response(null, { headers: { "Content-Type": "image/png" } });

/** An institute whose replies a test can replace, by a part of their path. */
export function tileServer() {
  const server = {
    urls: [],
    replies: {
      "/catalogue": () => Response.json(CATALOGUE),
      "/slope/": createPngResponse,
      "/elevation": () => Response.json({ elevationM: 2410, slopeDeg: 37 }),
    },
    async fetch(url) {
      server.urls.push(url);
      const part = Object.keys(server.replies).find((key) => url.includes(key));
      if (!part) throw new Error("Connection reset");
      return server.replies[part](url);
    },
  };
  return server;
}

export const after = (ms, reply) => () =>
  new Promise((resolve) => setTimeout(() => resolve(reply()), ms));

export function stopTheClock() {
  beforeEach(() =>
    jest.useFakeTimers({
      now: Date.parse("2027-01-07T06:30:20Z"),
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    }),
  );
  afterAll(() => jest.useRealTimers());
}
