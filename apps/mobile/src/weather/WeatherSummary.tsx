import {
  countPastHours,
  summariseComing,
  type HourlyWeather,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner, Stats, Text } from "../components";
import { useNow } from "../hooks";
import { useLocale } from "../providers";
import { formatMeasure } from "./measures";

type WeatherSummaryProps = { hourly: HourlyWeather };

/** Snow, cold and wind in the hours that are still to come. */
export function WeatherSummary({ hourly }: WeatherSummaryProps): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const hoursToCome = hourly.time.length - countPastHours(hourly, nowMs);
  if (hoursToCome === 0)
    return (
      <Banner
        isUrgent
        icon="alert-circle"
        title={t("weather.outdated.title")}
        body={t("weather.outdated.body")}
      />
    );

  const snow = summariseComing(hourly, "snowfallCm", nowMs);
  const cold = summariseComing(hourly, "tempC", nowMs);
  const wind = summariseComing(hourly, "windKmh", nowMs);
  const hasGaps = [snow, cold, wind].some((part) => part?.missingHours !== 0);

  function snowExpected(): string | null {
    if (!snow) return null;
    const total = formatMeasure("snowfallCm", snow.total, format);
    if (snow.missingHours === 0) return total;
    // The snow may fall in just the hours that are missing.
    return snow.total > 0 ? `≥\u00A0${total}` : null;
  }
  const figures = [
    ["snow", snowExpected()],
    ["cold", cold && formatMeasure("tempC", cold.lowest.value, format)],
    ["wind", wind && formatMeasure("windKmh", wind.highest.value, format)],
  ] as const;

  return (
    <>
      <View className="gap-1">
        <Stats
          items={figures.map(([name, value]) => ({
            label: t(`weather.summary.${name}`),
            value: value ?? t("weather.unknown"),
          }))}
        />
        <Text variant="caption" tone="muted" className="text-center">
          {t("weather.summary.period", { count: hoursToCome })}
        </Text>
      </View>
      {hasGaps && (
        <Banner
          icon="help-circle"
          title={t("weather.gaps.title")}
          body={t("weather.gaps.body")}
        />
      )}
    </>
  );
}
