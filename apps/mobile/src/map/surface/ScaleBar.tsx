import { getMetresPerPoint, type MapCamera } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";
import { useLocale } from "../../providers";

const MAX_WIDTH_PT = 88;
const ROUND_FACTORS = [5, 2, 1];

/** The largest of 1, 2, 5, 10, 20, … that does not exceed `value`. */
function roundDown(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const factor = ROUND_FACTORS.find((each) => each * magnitude <= value);
  return (factor ?? 1) * magnitude;
}

type ScaleBarProps = { camera: MapCamera };

export function ScaleBar({ camera }: ScaleBarProps): ReactNode {
  const { t, format } = useLocale();
  const maxLengthM = MAX_WIDTH_PT * getMetresPerPoint(camera);
  // Kilometres or miles if one fits, and otherwise metres or feet.
  const quantity =
    format.convert("distanceM", maxLengthM) >= 1 ? "distanceM" : "elevationM";
  const maxLength = format.convert(quantity, maxLengthM);
  const share = roundDown(maxLength) / maxLength;
  const distance = format.quantity(quantity, share * maxLengthM, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={t("map.scale", { distance })}
      className="pointer-events-none absolute bottom-0 left-4 flex-row items-center gap-1.5 rounded-lg bg-card px-2 py-0.5 opacity-90"
    >
      <View
        className="h-[6px] border-x-2 border-b-2 border-ink"
        style={{ width: share * MAX_WIDTH_PT }}
      />
      <Text
        variant="axis"
        allowFontScaling={false}
        style={{ fontSize: 12, lineHeight: 16 }}
      >
        {distance}
      </Text>
    </View>
  );
}
