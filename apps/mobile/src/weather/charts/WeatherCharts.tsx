import { HOUR_MS, type WeatherSnapshot } from "@lavina/domain";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { ScreenBody } from "../../components";
import { useNow } from "../../hooks";
import { CHART_ORDER } from "../measures";
import { ChartCard } from "./ChartCard";
import { ChartLegend } from "./ChartLegend";
import { HourStepper } from "./HourStepper";
import { clampHour, timeAxisOf } from "./timeAxis";

type WeatherChartsProps = {
  snapshot: WeatherSnapshot;
  /** Scrolls with the charts, above them. */
  children: ReactNode;
};

/** The four charts with their one cursor, whose hour stays in view while the page scrolls. */
export function WeatherCharts({
  snapshot,
  children,
}: WeatherChartsProps): ReactNode {
  const nowMs = useNow();
  const axis = useMemo(() => timeAxisOf(snapshot, nowMs), [snapshot, nowMs]);
  const { hourly } = snapshot;
  const { startMs } = axis;

  // A time rather than an index, so that the cursor keeps its hour when a newer snapshot arrives.
  const [pickedMs, setPickedMs] = useState<number | null>(null);
  const hour = clampHour(((pickedMs ?? nowMs) - startMs) / HOUR_MS);
  const pickHour = useCallback(
    (picked: number) => setPickedMs(startMs + clampHour(picked) * HOUR_MS),
    [startMs],
  );

  return (
    <ScreenBody
      stickyHeaderIndices={[1]}
      contentContainerClassName="px-4 pb-6 pt-1"
    >
      <View className="gap-3">{children}</View>
      <View>
        <HourStepper axis={axis} hour={hour} onPickHour={pickHour} />
      </View>
      <View className="gap-2">
        {CHART_ORDER.map((measure) => (
          <ChartCard
            key={measure}
            measure={measure}
            hourly={hourly}
            axis={axis}
            hour={hour}
            onPickHour={pickHour}
          />
        ))}
        <ChartLegend
          hasPast={axis.pastHours > 0}
          hasGaps={CHART_ORDER.some((name) => hourly[name].includes(null))}
        />
      </View>
    </ScreenBody>
  );
}
