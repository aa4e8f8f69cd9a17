import type { HourlyWeather } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { formatSnowTotal } from "../measures";

type SnowTotalProps = { hourly: HourlyWeather; startMs: number; hour: number };

/** The snowfall from the snapshot's start up to and including `hour`. */
export function SnowTotal({
  hourly,
  startMs,
  hour,
}: SnowTotalProps): ReactNode {
  const { t, format } = useLocale();
  const isCramped = useIsCramped();
  const label = t("weather.snowSince", {
    time: `${format.weekday(startMs)} ${format.clock(startMs)}`,
  });
  const total =
    formatSnowTotal(hourly.snowfallCm.slice(0, hour + 1), format) ??
    t("weather.noData");
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${total}`}
      className={`border-t border-line px-3.5 py-2 ${isCramped ? "" : "flex-row items-baseline justify-between gap-2"}`}
    >
      <Text className="shrink">{label}</Text>
      <Text variant="label" tone="accent">
        {total}
      </Text>
    </View>
  );
}
