import {
  AREA_MAX_ZOOM,
  AREA_MIN_ZOOM,
  getGridPath,
  hasTile,
  latToTileY,
  layersHeldAt,
  lonToTileX,
  tileSideM,
  type LatLon,
  type Wallet,
} from "@lavina/domain";
import { GRID_SIDE_CELLS, readGridCell } from "@lavina/institute";
import type { ReadonlyStore, Stop } from "../lib";
import type { GridReading, HeldTiles } from "../map";
import type { TileFiles } from "../providers";
import { layerTemplate } from "./downloader/paths";

/** From the finest grid on the phone that covers the point. */
async function terrainAt(
  wallet: Wallet,
  tileFiles: TileFiles,
  { lat, lon }: LatLon,
): Promise<GridReading | null> {
  const cellOf = (tiles: number): number =>
    Math.floor((tiles % 1) * GRID_SIDE_CELLS);
  for (let z = AREA_MAX_ZOOM; z >= AREA_MIN_ZOOM; z--) {
    const [x, y] = [lonToTileX(lon, z), latToTileY(lat, z)];
    const tile = { z, x: Math.floor(x), y: Math.floor(y) };
    if (!hasTile(wallet.heldGrids, tile)) continue;
    const bytes = await tileFiles.read(getGridPath(tile)).catch(() => null);
    const reading = bytes && readGridCell(bytes, cellOf(x), cellOf(y));
    if (reading)
      return { ...reading, cellSizeM: tileSideM(lat, z) / GRID_SIDE_CELLS };
  }
  return null;
}

/** Tells the map what is on the phone. Each time makes it reload, so single batches are left out. */
export function shareHeldTiles(
  wallet: ReadonlyStore<Wallet>,
  tileFiles: TileFiles,
  onChange: (held: HeldTiles) => void,
): Stop {
  let shared: Wallet | undefined;
  let revision = 0;

  function share(state: Wallet): void {
    if (state.held === shared?.held && state.heldGrids === shared.heldGrids)
      return;
    shared = state;
    onChange({
      revision: ++revision,
      urlTemplate: (layer) => tileFiles.urlOf(layerTemplate(layer)),
      layersAt: (z, x, y) => layersHeldAt(state, { z, x, y }),
      terrainAt: (point) => terrainAt(state, tileFiles, point),
    });
  }

  share(wallet.getState());
  return wallet.subscribe((state, previous) => {
    const isMidDownload =
      state.areas.length === previous.areas.length &&
      state.areas.some((area) => area.status === "downloading");
    if (!isMidDownload) share(state);
  });
}
