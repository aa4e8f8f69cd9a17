import type { HourlyWeather, WeatherMeasure } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Card, Text } from "../../components";
import { useNow, useSize } from "../../hooks";
import { useIsCramped, useLocale } from "../../providers";
import { formatMeasure } from "../measures";
import { spokenSummary } from "../spokenSummary";
import { ChartCursor } from "./ChartCursor";
import { ChartPicture } from "./ChartPicture";
import { FRAME, plotOf } from "./plot";
import { SnowTotal } from "./SnowTotal";
import type { TimeAxis } from "./timeAxis";
import type { Cursor } from "./useCursor";

type ChartCardProps = {
  measure: WeatherMeasure;
  hourly: HourlyWeather;
  axis: TimeAxis;
  cursor: Cursor;
};

export function ChartCard({
  measure,
  hourly,
  axis,
  cursor,
}: ChartCardProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const nowMs = useNow();
  const isCramped = useIsCramped();
  const [size, onLayout] = useSize();
  const plot = useMemo(
    () => size && plotOf(measure, hourly[measure], size.width, format),
    [measure, hourly, size, format],
  );
  const spoken = useMemo(
    () => spokenSummary(hourly, measure, nowMs, locale),
    [hourly, measure, nowMs, locale],
  );

  const title = t(`weather.measure.${measure}`);
  const rateSuffix = measure === "snowfallCm" ? "/h" : "";
  const value = hourly[measure][cursor.hour] ?? null;
  const reading =
    value === null
      ? t("weather.noData")
      : formatMeasure(measure, value, format) + rateSuffix;

  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={`${title}: ${reading}`}
        className={`px-3.5 pt-2.5 ${isCramped ? "" : "flex-row justify-between gap-2"}`}
      >
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        <Text variant="label">{reading}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={spoken}
        onLayout={onLayout}
        style={{ height: FRAME.height }}
      >
        {plot && (
          <>
            <ChartPicture plot={plot} axis={axis} />
            <ChartCursor plot={plot} cursor={cursor} />
          </>
        )}
      </View>
      {measure === "snowfallCm" && (
        <SnowTotal hourly={hourly} startMs={axis.startMs} hour={cursor.hour} />
      )}
    </Card>
  );
}
