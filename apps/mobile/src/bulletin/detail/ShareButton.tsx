import {
  dayCourse,
  headlineRating,
  type AvalancheProblem,
  type Forecast,
  type Region,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { IconButton } from "../../components";
import { useShareText } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { SLF } from "../status/SourceCredit";
import { useForecastFormat } from "../useForecastFormat";
import { aspectsText, bandText, courseText, regionName } from "../wording";

type ShareButtonProps = { region: Region };

/** Shares the forecast as text. Its times are absolute, since the message may be read days later. */
export function ShareButton({ region }: ShareButtonProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const shareText = useShareText();
  const { formatLevelNumber } = useForecastFormat();
  const { issue } = useBulletin();
  const { forecast } = region;
  if (!forecast) return null;

  function formatProblem({
    type,
    rating,
    period,
    aspects,
    band,
  }: AvalancheProblem): string {
    const facts = [
      rating && formatLevelNumber(rating),
      period !== "allDay" && t(`bulletin.periodInText.${period}`),
      aspects.length > 0 && aspectsText(aspects, locale, "words"),
      band && bandText(band, locale),
      (aspects.length === 0 || !band) && t("detail.share.zoneInText"),
    ];
    return `• ${t(`bulletin.problem.${type}`)}: ${facts.filter(Boolean).join(", ")}`;
  }

  function formatForecast(forecast: Forecast): string {
    const course = dayCourse(forecast);
    const source = issue?.source ?? { ...SLF, name: "SLF" };
    const nextUpdate = issue?.validity?.nextUpdate;
    const formatTime = (time: string): string =>
      format.dateTime(time, Date.now());
    return [
      formatLevelNumber(
        headlineRating(forecast),
        (level) => `${regionName(region, locale)}: ${level}`,
      ) + (course ? ` (${courseText(course, locale)})` : ""),
      ...forecast.problemDetails.map(formatProblem),
      t("detail.share.validity", {
        issued: formatTime(forecast.issuedAt),
        until: formatTime(forecast.validUntil),
      }),
      nextUpdate &&
        nextUpdate < forecast.validUntil &&
        t("detail.share.nextUpdate", { time: formatTime(nextUpdate) }),
      t("detail.share.source", {
        source: [source.name, source.website].filter(Boolean).join(", "),
      }),
    ]
      .filter(Boolean)
      .join("\n");
  }

  return (
    <IconButton
      icon="share-outline"
      label={t("detail.share.button")}
      onPress={() => shareText(formatForecast(forecast))}
    />
  );
}
