import { viewPointOf } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { MapMarker } from "../../providers";
import { MapColors } from "../colors";
import { MARKER_SIZE_PT } from "../MarkerSymbol";
import type { Viewport } from "../plan/viewport";

const CROSS = "M3 9H15M9 3V15";

type CrosshairProps = { viewport: Viewport; markers: MapMarker[] };

/** Marks the map's centre, unless it would cover a marker. */
export function Crosshair({
  viewport: { camera, size },
  markers,
}: CrosshairProps): ReactNode {
  const isOnMarker = markers.some(({ point }) => {
    const { x, y } = viewPointOf(camera, size, point);
    return (
      Math.hypot(x - size.width / 2, y - size.height / 2) < MARKER_SIZE_PT / 2
    );
  });
  if (isOnMarker) return null;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      <Svg width={18} height={18} strokeLinecap="round">
        <Path d={CROSS} stroke={MapColors.halo} strokeWidth={4} opacity={0.8} />
        <Path d={CROSS} stroke={MapColors.outline} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}
