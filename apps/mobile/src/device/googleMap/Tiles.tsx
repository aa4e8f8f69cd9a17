import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { UrlTile } from "react-native-maps";
import type { TileOverlay } from "../../providers";
import { Z_INDEX_STEP } from "./shapes";

const A_FEW_FRAMES_MS = 100;

type TilesProps = { overlay: TileOverlay; maxZoom: number };

/**
 * Only these props work on both platforms. `tileCachePath`, `offlineMode` and `opacity` do nothing
 * on iOS, and `minimumZ` can crash Android. `maximumNativeZ` selects Android's tile provider that
 * patches/react-native-maps changes.
 */
export function Tiles({ overlay, maxZoom }: TilesProps): ReactNode {
  // iOS may lose the zIndex that a layer mounts with, but keeps one that changes afterwards.
  // It starts higher: passing an older layer of its zIndex would reinsert and reload that one.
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
      maximumNativeZ={maxZoom}
      zIndex={overlay.zIndex * Z_INDEX_STEP + (isAttached ? 0 : 1)}
    />
  );
}
