import {
  countPastHours,
  isWeatherExpired,
  type HourlyWeather,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { Banner } from "../components";
import { useNow } from "../hooks";
import { useLocale } from "../providers";
import { formatSnowTotal } from "./measures";

type WeatherNotesProps = { hourly: HourlyWeather };

/** Banners for an expired snapshot, snow in its past hours, and gaps in its coming hours. */
export function WeatherNotes({ hourly }: WeatherNotesProps): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  if (isWeatherExpired(hourly, nowMs))
    return (
      <Banner
        isUrgent
        icon="alert-circle"
        title={t("weather.outdated.title")}
        body={t("weather.outdated.body")}
      />
    );

  const pastHours = countPastHours(hourly, nowMs);
  const hasSnowed = hourly.snowfallCm.slice(0, pastHours).some(Boolean);
  const pastSnow = formatSnowTotal(hourly, { from: 0, to: pastHours }, format);
  const hasGaps = [hourly.snowfallCm, hourly.tempC, hourly.windKmh].some(
    (values) => values.includes(null, pastHours),
  );
  return (
    <>
      {hasSnowed && pastSnow !== null && (
        <Banner
          icon="snow"
          title={t("weather.pastSnow.title", {
            snow: pastSnow,
            count: pastHours,
          })}
          body={t("weather.pastSnow.body")}
        />
      )}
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
