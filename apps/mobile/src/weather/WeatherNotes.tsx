import {
  countPastHours,
  isWeatherExpired,
  listPastSnowfall,
  type WeatherSnapshot,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { Banner } from "../components";
import { useNow } from "../hooks";
import { useLocale } from "../providers";
import { formatSnowTotal } from "./measures";

type WeatherNotesProps = { snapshot: WeatherSnapshot };

/** Banners for an expired snapshot, snow in the past hours, and gaps in the coming hours. */
export function WeatherNotes({ snapshot }: WeatherNotesProps): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const { hourly } = snapshot;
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
  const pastSnowfallCm = listPastSnowfall(snapshot, nowMs);
  const pastSnow = formatSnowTotal(pastSnowfallCm, format);
  const hasGaps = [hourly.snowfallCm, hourly.tempC, hourly.windKmh].some(
    (values) => values.includes(null, pastHours),
  );
  return (
    <>
      {pastSnowfallCm.length > 0 && pastSnow !== null && (
        <Banner
          icon="snow"
          title={t("weather.pastSnow.title", {
            snow: pastSnow,
            count: pastSnowfallCm.length,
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
