import {
  HOUR_MS,
  summariseHours,
  swissClock,
  type HourlyWeather,
  type HourRange,
} from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../components";
import { useIsCramped, useLocale, type Locale } from "../providers";
import type { TimeAxis } from "./charts/timeAxis";
import { formatMeasure, formatSnowTotal } from "./measures";

const NOON = 12;
const NO_VALUE = "?";

/** Says so if the snapshot covers only part of the day. */
function describeCoverage(
  day: HourRange,
  axis: TimeAxis,
  { t, format }: Locale,
): string {
  const start = format.clock(axis.startMs + day.from * HOUR_MS);
  const end = format.clock(axis.startMs + day.to * HOUR_MS);
  if (start !== "00:00") return t("weather.day.from", { time: start });
  return end === "00:00"
    ? t("weather.day.whole")
    : t("weather.day.until", { time: end });
}

/** The day's current hour if it has one, else the hour nearest to noon. */
function getCursorHour(day: HourRange, axis: TimeAxis): number {
  if (axis.now !== null && axis.now >= day.from && axis.now < day.to)
    return axis.now;
  const firstHour = swissClock(axis.startMs + day.from * HOUR_MS).getUTCHours();
  return Math.min(day.from + Math.max(0, NOON - firstHour), day.to - 1);
}

type DayCardProps = {
  day: HourRange;
  hourly: HourlyWeather;
  axis: TimeAxis;
  isSelected: boolean;
  onPickHour: (hour: number) => void;
};

const DayCard = memo(function DayCard({
  day,
  hourly,
  axis,
  isSelected,
  onPickHour,
}: DayCardProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const isCramped = useIsCramped();
  const weekday = format.weekday(axis.startMs + day.from * HOUR_MS);
  const coverage = describeCoverage(day, axis, locale);
  const snowfallCm = hourly.snowfallCm.slice(day.from, day.to);
  const snow = formatSnowTotal(snowfallCm, format);
  const temperatures = summariseHours(hourly, "tempC", day);
  const [low, high] = [temperatures?.lowest, temperatures?.highest].map(
    (reading) =>
      reading && `${format.figure(format.convert("tempC", reading.value))}°`,
  );
  const maxWindKmh = summariseHours(hourly, "windKmh", day)?.highest.value;
  const wind =
    maxWindKmh === undefined
      ? null
      : formatMeasure("windKmh", maxWindKmh, format);
  const snowTone = snowfallCm.some(Boolean) ? "accent" : "muted";
  const unknown = t("weather.unknown");
  const pastLabel = day.to <= axis.pastHours ? t("weather.past") : null;

  return (
    <Touchable
      aria-label={t("weather.day.spoken", {
        day: [weekday, coverage, pastLabel].filter(Boolean).join(", "),
        snow: snow ?? unknown,
        temperature:
          low && high ? t("weather.day.range", { low, high }) : unknown,
        wind: wind ?? unknown,
      })}
      onPress={() => onPickHour(getCursorHour(day, axis))}
      className={`grow items-center rounded-2xl border py-2.5 ${isCramped ? "basis-2/5" : "basis-0"} ${isSelected ? "border-accent bg-tint" : "border-line bg-card"}`}
    >
      <Text variant="label" tone={pastLabel ? "muted" : "ink"}>
        {weekday}
      </Text>
      <Text variant="axis" tone="muted" className="pb-1.5">
        {coverage}
      </Text>
      {pastLabel ? (
        <Text variant="axis">{pastLabel}</Text>
      ) : (
        <Icon name="snow" size={16} tone={snowTone} />
      )}
      <Text variant="heading" tone={snowTone} className="pb-1">
        {snow ?? NO_VALUE}
      </Text>
      <Text variant="note">{low ? `${low}/${high}` : NO_VALUE}</Text>
      <Text variant="note" tone="muted">
        {wind ?? NO_VALUE}
      </Text>
    </Touchable>
  );
});

type DayCardsProps = Omit<DayCardProps, "day" | "isSelected"> & {
  hour: number;
};

/** Each day's snowfall, temperature range and strongest wind. */
export function DayCards({ hour, ...cardProps }: DayCardsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {cardProps.axis.days.map((day) => (
        <DayCard
          key={day.value}
          day={day}
          isSelected={hour >= day.from && hour < day.to}
          {...cardProps}
        />
      ))}
    </View>
  );
}
