import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { MapColors } from "../colors";

const CROSS = "M3 9H15M9 3V15";

export function Crosshair(): ReactNode {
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
