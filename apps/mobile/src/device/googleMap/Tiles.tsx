import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { UrlTile } from "react-native-maps";
import type { TileOverlay } from "../../providers";

/** Negative, because Android keeps every polygon at 0. */
const Z_INDEX_PER_DEPTH = -10;
const A_FEW_FRAMES_MS = 100;

type TilesProps = { overlay: TileOverlay };

/**
 * Only these props work on both platforms. `tileCachePath`, `offlineMode` and `opacity` do nothing
 * on iOS, and `minimumZ` can crash Android.
 */
export function Tiles({ overlay }: TilesProps): ReactNode {
  // iOS may lose the zIndex that a layer mounts with, but keeps one that changes afterwards.
  const [isAttached, setAttached] = useState(Platform.OS !== "ios");
  useEffect(() => {
    if (isAttached) return;
    const timer = setTimeout(() => setAttached(true), A_FEW_FRAMES_MS);
    return () => clearTimeout(timer);
  }, [isAttached]);

  return (
    <UrlTile
      urlTemplate={overlay.urlTemplate}
      tileSize={overlay.tileSizePx}
      maximumNativeZ={overlay.maxZoom}
      zIndex={overlay.depth * Z_INDEX_PER_DEPTH - (isAttached ? 0 : 1)}
    />
  );
}
