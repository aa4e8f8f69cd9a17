import type { Region } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { Deferred } from "../../components";
import { TestIds } from "../../constants";
import type { Size } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { composeCameras, fromView, WHOLE_COUNTRY, type Camera } from "./camera";
import { fitCountry, focusRegions } from "./framing";
import { useMapLayer } from "./layers";
import { MapBackdrop } from "./MapBackdrop";
import { MapPicture } from "./MapPicture";
import { unproject } from "./projection";
import { useMapGestures } from "./useMapGestures";

export type ZoomControl = { zoom: number; zoomBy: (factor: number) => void };

type DangerMapProps = {
  view: Size;
  isInScrollingPage: boolean;
  /** If given, the map opens zoomed in, on these. */
  initialRegions?: Region[];
  outlinedRegions?: Region[];
  /** Null for a tap outside the regions. */
  onTapRegion: (regionId: string | null) => void;
  /** What floats over the map. */
  renderOverlay: (control: ZoomControl) => ReactNode;
};

/** Draws the selected view over its whole parent. */
export function DangerMap({
  view,
  isInScrollingPage,
  initialRegions,
  outlinedRegions,
  onTapRegion,
  renderOverlay,
}: DangerMapProps): ReactNode {
  const { t } = useLocale();
  const { regions, regionAt } = useBulletin();
  const layer = useMapLayer();
  const fit = useMemo(() => fitCountry(regions, view), [regions, view]);
  const { camera, gesture, liveStyle, drawnStyle, zoomBy } = useMapGestures({
    view,
    extent: fit.extent,
    isInScrollingPage,
    getInitialCamera: (): Camera =>
      initialRegions ? focusRegions(initialRegions, fit, view) : WHOLE_COUNTRY,
    onTap: (point) =>
      onTapRegion(regionAt(unproject(fromView(point, fit.camera)))?.id ?? null),
  });
  const drawnCamera = useMemo(
    () => composeCameras(fit.camera, camera),
    [fit, camera],
  );

  return (
    <>
      <GestureDetector
        gesture={gesture}
        touchAction={isInScrollingPage ? "pan-y" : "none"}
      >
        <View
          accessible
          role="img"
          aria-label={t(`bulletin.map.label.${layer.view}`)}
          testID={TestIds.dangerMap}
          collapsable={false}
          className="absolute inset-0 overflow-hidden"
        >
          <Animated.View style={[view, liveStyle]}>
            {camera.zoom > 1 && (
              <MapBackdrop layer={layer} camera={fit.camera} view={view} />
            )}
            <View className="absolute bg-ground" style={drawnStyle}>
              <MapPicture
                layer={layer}
                camera={drawnCamera}
                view={view}
                outlinedRegions={outlinedRegions}
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <Deferred>{renderOverlay({ zoom: camera.zoom, zoomBy })}</Deferred>
    </>
  );
}
