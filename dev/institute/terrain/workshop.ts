import { availableParallelism } from "node:os";
import { pathToFileURL } from "node:url";
import type { TileOrder } from "./drawing/layers";
import { createMemo, lazy } from "./memo";
import type { Tile } from "./plane";

// Tiles and grids are made on worker threads, so that no other call waits for them.

type Bytes = Uint8Array<ArrayBuffer>;

const NEAR_DAVOS: Tile = { z: 12, x: 2159, y: 1444 };

/** Each builds the land for itself, so more would cost more than they gain. */
const THREADS = availableParallelism() > 2 ? 2 : 1;

/** One pool for each thread, because a position must go to the thread that already has its heights. */
const pools = lazy(async () => {
  const { Tinypool } = await import("tinypool");
  const filename = pathToFileURL(require.resolve("./worker.js")).href;
  return Array.from(
    { length: THREADS },
    () =>
      new Tinypool({ filename, minThreads: 1, maxThreads: 1, execArgv: [] }),
  );
});

/** About 25 KB each. */
const results = createMemo<Promise<Bytes>>(3000);

function run(
  name: string,
  task: TileOrder | Tile,
  { x, y }: Tile,
): Promise<Bytes> {
  return results(JSON.stringify(task), async () =>
    (await pools())[(x + y) % THREADS]?.run(task, { name }),
  );
}

export const orderTile = (order: TileOrder): Promise<Bytes> =>
  run("drawTile", order, order.tile);

/** Starts the threads ahead of the first map, which would otherwise wait a second or two for them. */
export function warmUpTiles(): void {
  for (let x = 0; x < THREADS; x++)
    void orderTile({
      layers: ["base"],
      tile: { ...NEAR_DAVOS, x: NEAR_DAVOS.x + x },
      countries: [],
    });
}

export const orderGrid = (tile: Tile): Promise<Bytes> =>
  run("elevationGrid", tile, tile);
