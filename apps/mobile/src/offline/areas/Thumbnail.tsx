import {
  AREA_MIN_ZOOM,
  getDownloadedFiles,
  filesOf,
  getLayerPath,
  isEssentialLayer,
  latToTileY,
  listTiles,
  lonToTileX,
  TILE_LAYERS,
  tilesAtZoom,
  type Area,
  type Tile,
  type Wallet,
} from "@lavina/domain";
import { useEffect, useState, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Icon } from "../../components";
import { useServices } from "../../providers";
import { useWallet } from "../../shop";

const LAYERS = TILE_LAYERS.filter(isEssentialLayer);

/** The downloaded tile nearest to the middle, at a zoom where one tile shows much of the area. */
function coverTile(wallet: Wallet, area: Area): Tile | undefined {
  const [west, south, east, north] = area.bbox;
  const downloaded = getDownloadedFiles(wallet, filesOf(area)).tiles;
  const fittingZoom = Math.max(
    Math.ceil(Math.log2(360 / (east - west))),
    AREA_MIN_ZOOM,
  );
  for (let z = Math.min(fittingZoom, area.maxZoom); z >= AREA_MIN_ZOOM; z--) {
    const [x, y] = [
      lonToTileX((west + east) / 2, z),
      latToTileY((south + north) / 2, z),
    ];
    const offset = (tile: Tile): number =>
      Math.hypot(tile.x + 0.5 - x, tile.y + 0.5 - y);
    const [nearest] = listTiles(tilesAtZoom(downloaded, z)).sort(
      (a, b) => offset(a) - offset(b),
    );
    if (nearest) return nearest;
  }
  return undefined;
}

type ThumbnailProps = { area: Area };

/** Drawn from the area's own files, so it needs no signal. */
export function Thumbnail({ area }: ThumbnailProps): ReactNode {
  const { tileFiles } = useServices();
  const tile = useWallet(useShallow((wallet) => coverTile(wallet, area)));
  const [uris, setUris] = useState<(string | null)[]>([]);

  useEffect(() => {
    let isWanted = true;
    const reads = tile
      ? LAYERS.map((layer) =>
          tileFiles.imageUri(getLayerPath(layer, tile)).catch(() => null),
        )
      : [];
    void Promise.all(reads).then((found) => isWanted && setUris(found));
    return () => void (isWanted = false);
  }, [tileFiles, tile]);

  return (
    <View
      aria-hidden
      className="h-[76px] w-[76px] items-center justify-center overflow-hidden rounded-xl border border-line bg-tint"
    >
      <Icon name="map-outline" size={28} tone="accent" />
      {uris.map(
        (uri, index) =>
          uri && (
            <Image
              key={index}
              source={{ uri }}
              style={StyleSheet.absoluteFill}
            />
          ),
      )}
    </View>
  );
}
