import type { Period, RegionShape } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { IconButton } from "../../components";
import { TestIds } from "../../constants";
import type { Size } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { MAX_ZOOM } from "./camera";
import { fitMap } from "./fittedMap";
import { MapPicture } from "./MapPicture";
import { useMapGestures } from "./useMapGestures";

const BUTTON_ZOOM = 2;

type DangerMapProps = {
  shapes: RegionShape[];
  view: Size;
  period: Period;
  isInScrollingPage: boolean;
  onOpenRegion: (id: string) => void;
};

export function DangerMap({
  shapes,
  view,
  period,
  isInScrollingPage,
  onOpenRegion,
}: DangerMapProps): ReactNode {
  const { t } = useLocale();
  const { regionAt } = useBulletin();
  const map = useMemo(() => fitMap(shapes, view), [shapes, view]);
  const { camera, gesture, liveStyle, zoomBy } = useMapGestures({
    view,
    extent: map.extent,
    isInScrollingPage,
    onTap(point) {
      const region = regionAt(map.unproject(point));
      if (region) onOpenRegion(region.id);
    },
  });

  return (
    <>
      <GestureDetector
        gesture={gesture}
        touchAction={isInScrollingPage ? "pan-y" : "none"}
      >
        <View
          accessible
          role="img"
          aria-label={t("bulletin.map.label")}
          testID={TestIds.dangerMap}
          collapsable={false}
          className="absolute inset-0 overflow-hidden"
        >
          <Animated.View style={liveStyle}>
            <MapPicture map={map} camera={camera} view={view} period={period} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-1 right-4 flex-row gap-2">
        {camera.zoom > 1 && (
          <IconButton
            variant="floating"
            icon="remove"
            label={t("bulletin.map.zoomOut")}
            onPress={() => zoomBy(1 / BUTTON_ZOOM)}
          />
        )}
        <IconButton
          variant="floating"
          icon="add"
          label={t("bulletin.map.zoomIn")}
          isDisabled={camera.zoom >= MAX_ZOOM}
          onPress={() => zoomBy(BUTTON_ZOOM)}
        />
      </View>
    </>
  );
}
