import {
  collectTiles,
  getDownloadedLayers,
  getFailureCause,
  hasTile,
  listTiles,
  tilesWithin,
  uniteTiles,
  type Edition,
  type FailureCause,
  type MapFile,
  type MapFiles,
  type Tile,
  type Wallet,
} from "@lavina/domain";
import pLimit from "p-limit";
import { fetchTile, type TileSource } from "./fetchTile";
import { DOWNLOAD_ORDER } from "./layerOrder";

export const TILE_CONCURRENCY = 8;

type Batch = {
  files: MapFiles;
  edition: Edition;
  /** A layer that is listed here in the edition's version is not fetched again. */
  downloaded: Wallet["downloaded"];
  skippedKinds: Set<MapFile["kind"]>;
  signal: AbortSignal;
  onTileFetched(): void;
};

export type BatchResult = {
  /** The tiles whose essential files all arrived. */
  files: MapFiles;
  /** The non-essential files that those tiles lack. */
  missing: MapFile[];
  bytes: number;
  failure: FailureCause | null;
};

function listFilesToFetch(
  tile: Tile,
  { files, edition, downloaded }: Batch,
): MapFile[] {
  const present = getDownloadedLayers(downloaded, tile, edition.layerVersion);
  const kinds: MapFile["kind"][] = DOWNLOAD_ORDER.filter(
    (layer) => edition.layers.includes(layer) && !present.includes(layer),
  );
  if (hasTile(files.grids, tile)) kinds.push("grid");
  return kinds.map((kind) => ({ kind, tile }));
}

/** Stops at the first tile that fails for good. Never rejects, and writes nothing after it ends. */
export async function fetchBatch(
  source: TileSource,
  batch: Batch,
): Promise<BatchResult> {
  const { files, skippedKinds, signal } = batch;
  const controller = new AbortController();
  if (signal.aborted) controller.abort();
  signal.addEventListener("abort", () => controller.abort());
  const fetched: Tile[] = [];
  const missing: MapFile[] = [];
  let bytes = 0;
  let failure: FailureCause | null = null;

  await pLimit(TILE_CONCURRENCY).map(
    listTiles(uniteTiles([files.tiles, files.grids])),
    async (tile) => {
      try {
        const result = await fetchTile(
          source,
          listFilesToFetch(tile, batch),
          skippedKinds,
          controller.signal,
        );
        bytes += result.bytes;
        missing.push(...result.missing);
        fetched.push(tile);
        if (hasTile(files.tiles, tile)) batch.onTileFetched();
      } catch (error) {
        if (!controller.signal.aborted) {
          source.logger.warn("Tile download failed", error);
          failure = getFailureCause(error);
        }
        controller.abort();
      }
    },
  );

  const fetchedTiles = collectTiles(fetched);
  return {
    files: {
      tiles: tilesWithin(fetchedTiles, files.tiles),
      grids: tilesWithin(fetchedTiles, files.grids),
    },
    missing,
    bytes,
    failure,
  };
}
