import {
  filesOf,
  getGridPath,
  getLayerPath,
  listTiles,
  planRectangle,
  TILE_LAYERS,
} from "@lavina/domain";
import { GRID, IMAGE } from "../../../../../test/support/tileFiles";
import { walletWith } from "../../../../../test/support/wallet";

export const PHONE = { width: 390, height: 780 };
export const DAVOS = { lat: 46.765, lon: 9.85 };

export function createBoxShape([west, south, east, north]) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: "MultiPolygon", coordinates: [[ring]] };
}

function topoMap(country, name, scale, west, east) {
  return {
    country,
    name,
    scale,
    polygon: createBoxShape([west, 45, east, 48]),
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

/** A wallet with one downloaded rectangle. */
export function createAreaWallet(bbox, maxZoom = 15, layers = TILE_LAYERS) {
  const wallet = walletWith({ plans: [planRectangle(bbox, maxZoom)] });
  return { ...wallet, downloaded: [{ ...wallet.downloaded[0], layers }] };
}

export function writeAreaFiles(disk, { areas: [area] }) {
  const { tiles, grids } = filesOf(area);
  for (const tile of listTiles(tiles))
    for (const layer of TILE_LAYERS) disk.set(getLayerPath(layer, tile), IMAGE);
  for (const tile of listTiles(grids)) disk.set(getGridPath(tile), GRID);
}

/** An institute whose replies a test can replace, by a part of their path. */
export function tileServer() {
  const server = {
    urls: [],
    replies: {
      "/catalogue": () => Response.json(CATALOGUE),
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
