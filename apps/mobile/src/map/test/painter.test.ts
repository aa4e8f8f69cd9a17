import {
  bboxContains,
  bboxOfPositions,
  coordinateAt,
  getTileKey,
  getTourGridPath,
  locateCell,
} from "@lavina/domain";
import fc from "fast-check";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { createForecast } from "../../../../../test/support/terrain";
import { GRID, memoryTileFiles } from "../../../../../test/support/tileFiles";
import { createPainter } from "../bulletin/painter";
import { createPaintSpec } from "../bulletin/paintSpec";
import { planUnknownGround } from "../bulletin/unknownGround";
import { createFileCache, MAX_CACHED_FILES } from "../fileCache";
import { createGrids } from "../grids";
import { listTilesInView } from "../plan/viewport";
import { around, createBoxShape, DAVOS, PHONE } from "./fixtures";

const getCentreTile = (zoom) => locateCell(DAVOS, zoom).tile;

function createSpec(problemFields = {}) {
  const polygon = createBoxShape(around(DAVOS, 1));
  return createPaintSpec([
    { polygon, forecast: createForecast(problemFields) },
  ]);
}

/** Pass an earlier result to restart the phone. */
function launch({ cacheDisk = new Map(), keyValueStore = memoryStore() } = {}) {
  const disk = new Map();
  const serveGrid = jest.fn(async () => GRID);
  const cacheFiles = memoryTileFiles(cacheDisk, serveGrid);
  const write = jest.spyOn(cacheFiles, "write");
  const context = storeContext({
    keyValueStore,
    cacheFiles,
    tileFiles: memoryTileFiles(disk),
  });
  const cache = createFileCache(context);
  const painter = createPainter(context, cache, createGrids(context, cache));
  const painted = new Map();
  return {
    ...context,
    disk,
    cacheDisk,
    cache,
    serveGrid,
    write,
    painted,
    paint: ({
      zoom = 16,
      spec = createSpec(),
      signal = new AbortController().signal,
    } = {}) =>
      painter.paintView({
        spec,
        signal,
        viewport: { camera: { ...DAVOS, zoom }, size: PHONE },
        onTile: (tile, gridZooms) => painted.set(getTileKey(tile), gridZooms),
      }),
  };
}

function launchOffline(gridPath) {
  const phone = launch();
  phone.switches.setState({ airplaneMode: true });
  phone.disk.set(gridPath, GRID);
  return phone;
}

describe("the painter", () => {
  it("fetches each grid in view once", async () => {
    const { paint, serveGrid } = launch();
    expect(await paint()).toBe(true);
    const urls = serveGrid.mock.calls.map(([url]) => url);
    expect(urls).toEqual([...new Set(urls)]);
  });

  it("paints the centre first, from a tour's grid without signal", async () => {
    const { paint, write } = launchOffline(getTourGridPath(getCentreTile(14)));
    await paint();
    expect(write.mock.calls[0][0]).toContain(getTileKey(getCentreTile(16)));
  });

  it("yields between tiles, and stops when it is aborted", async () => {
    const { paint, write } = launchOffline(getTourGridPath(getCentreTile(14)));
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    await paint({ signal: controller.signal });
    expect(write).toHaveBeenCalledTimes(1);
  });

  it("paints from a zoom 13 grid until the finest one arrives", async () => {
    const { paint, painted, switches } = launchOffline(
      `grid/${getTileKey(getCentreTile(13))}.bin`,
    );
    const getCentreZooms = () => painted.get(getTileKey(getCentreTile(16)));
    await paint();
    expect(getCentreZooms()).toEqual([13]);
    switches.setState({ airplaneMode: false });
    await paint();
    expect(getCentreZooms()).toEqual([14]);
  });

  it("reuses its images after a restart", async () => {
    const first = launch();
    await first.paint();
    const { paint, write } = launch(first);
    expect(await paint()).toBe(true);
    expect(write).not.toHaveBeenCalled();
  });

  it("paints again what the system has purged", async () => {
    const { paint, cacheDisk } = launch();
    await paint();
    const expectedPaths = new Set(cacheDisk.keys());
    cacheDisk.clear();
    await paint();
    expect(new Set(cacheDisk.keys())).toEqual(expectedPaths);
  });

  it("removes the images of a forecast that has changed", async () => {
    const { paint, cacheDisk } = launch();
    await paint();
    await paint({ spec: createSpec({ aspects: ["S"] }) });
    expect([...cacheDisk.keys()].join()).not.toContain(
      createSpec().forecastKey,
    );
  });

  it("reports no tile whose image could not be written", async () => {
    const { paint, painted, write } = launch();
    write.mockRejectedValue(new Error("Disk full"));
    expect(await paint()).toBe(false);
    expect([...painted.values()].flat()).not.toContain(14);
  });
});

it("evicts the least recently used file from a full cache", async () => {
  const { cache, cacheDisk } = launch();
  for (let index = 0; index <= MAX_CACHED_FILES; index++) {
    cacheDisk.set(`${index}.bin`, GRID);
    await cache.addFile(`${index}.bin`);
    await cache.getTag("0.bin");
  }
  expect(cacheDisk.size).toBe(MAX_CACHED_FILES);
  expect(cacheDisk.has("1.bin")).toBe(false);
});

it("marks a point as unknown exactly once, unless both zoom levels have its image", () => {
  const createSteps = (min, max, step) =>
    fc.integer({ min, max }).map((count) => count * step);
  const situations = fc.record({
    zoom: createSteps(26, 32, 0.5),
    flags: fc.array(fc.nat(3), { minLength: 97, maxLength: 97 }),
    x: createSteps(-PHONE.width, 2 * PHONE.width, 1),
    y: createSteps(-200, PHONE.height + 200, 1),
  });
  fc.assert(
    fc.property(situations, ({ zoom, flags, ...viewPoint }) => {
      const viewport = { camera: { ...DAVOS, zoom }, size: PHONE };
      const painted = new Map(
        listTilesInView(viewport).map((tile, index) => {
          const gridZoom = flags[index] > 0 ? 14 : 0;
          return [
            getTileKey(tile),
            tile.z === 13 ? [gridZoom, 14, 14, 14] : [gridZoom],
          ];
        }),
      );
      const point = coordinateAt(viewport.camera, PHONE, viewPoint);
      const isPainted = [Math.floor(zoom), Math.ceil(zoom)].every((level) => {
        const { tile, index } = locateCell(point, level);
        const isInFirstGrid =
          level > 13 || (index % 128 < 64 && index >> 7 < 64);
        return painted.get(getTileKey(tile))?.[isInFirstGrid ? 0 : 1] === 14;
      });
      const covering = planUnknownGround(painted, viewport).filter(
        ({ rings }) => bboxContains(bboxOfPositions(rings[0]), point),
      );
      expect(covering).toHaveLength(isPainted ? 0 : 1);
    }),
    { seed: 7, numRuns: 400 },
  );
});
