import type { WeatherSnapshot } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { ScreenBody } from "../../components";
import { useNow } from "../../hooks";
import { DayCards } from "../DayCards";
import { CHART_ORDER } from "../measures";
import { ChartCard } from "./ChartCard";
import { ChartLegend } from "./ChartLegend";
import { HourStepper } from "./HourStepper";
import { timeAxisOf } from "./timeAxis";
import { useCursor } from "./useCursor";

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
  const cursor = useCursor(axis.startMs, nowMs);
  const { hour, pickHour } = cursor;

  return (
    <ScreenBody
      stickyHeaderIndices={[1]}
      contentContainerClassName="px-4 pb-6 pt-1"
    >
      <View className="gap-3">
        {children}
        <DayCards
          hourly={hourly}
          axis={axis}
          hour={hour}
          onPickHour={pickHour}
        />
      </View>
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
            cursor={cursor}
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
