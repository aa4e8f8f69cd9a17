import {
  byDanger,
  headlineRating,
  stepLengthM,
  unpackTrack,
  type Tour,
  type TrackPoint,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { regionName, useBulletin, useForecastFormat } from "../../bulletin";
import { ListRow } from "../../components";
import { useShareText } from "../../hooks";
import { useLocale, type Locale } from "../../providers";
import { useCrossing } from "../hooks";
import {
  formatEstimatedTime,
  formatHeight,
  formatTourDistance,
  isTrackIncomplete,
} from "../wording";

/** An end this close to the start, or to the highest point, is not listed again. */
const SAME_POINT_M = 100;

function listWaypointLines(
  { outline, analysis }: Tour,
  { t, format }: Locale,
): string[] {
  const points = unpackTrack(outline).flat();
  const listed: TrackPoint[] = [];
  const waypoints = [
    ["start", points[0]],
    ["highest", analysis?.highestPoint],
    ["end", points.at(-1)],
  ] as const;
  return waypoints.flatMap(([key, point]) => {
    if (
      !point ||
      listed.some((other) => stepLengthM(other, point) < SAME_POINT_M)
    )
      return [];
    listed.push(point);
    const position = [
      format.coordinates(point),
      point.eleM !== null && `(${format.quantity("elevationM", point.eleM)})`,
    ];
    return t(`tours.plan.${key}`, {
      position: position.filter(Boolean).join(" "),
    });
  });
}

type SharePlanRowProps = { tour: Tour };

/** Offers the plan as text: what someone at home needs in order to raise the alarm. */
export function SharePlanRow({ tour }: SharePlanRowProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const shareText = useShareText();
  const { regionById } = useBulletin();
  const { formatLevelNumber } = useForecastFormat();
  const crossing = useCrossing(tour);

  function listRegionLines(): string[] {
    return (crossing?.regionIds ?? [])
      .flatMap((id) => regionById.get(id) ?? [])
      .sort(byDanger)
      .map((region) => {
        const name = regionName(region, locale);
        if (!region.forecast) return name;
        const time = format.dateTime(region.forecast.validUntil, Date.now());
        return formatLevelNumber(headlineRating(region.forecast), (level) =>
          t("tours.plan.region", { name, level, time }),
        );
      });
  }

  function sharePlan(): void {
    const lines = [
      t("tours.plan.title", {
        name: tour.name,
        activity: t(`tours.activity.${tour.activity}`),
      }),
      ...listWaypointLines(tour, locale),
      [
        formatTourDistance(tour, locale),
        tour.heights &&
          `${t("tours.stats.ascent")} ${formatHeight(tour, "ascentM", locale)}`,
        formatEstimatedTime(tour, locale),
      ]
        .filter(Boolean)
        .join(" · "),
      ...(isTrackIncomplete(tour) ? [t("tours.plan.incomplete")] : []),
      ...listRegionLines(),
      "",
      t("tours.plan.alarm"),
    ];
    shareText(lines.join("\n"));
  }

  return (
    <ListRow
      icon="share-outline"
      title={t("tours.plan.share")}
      subtitle={t("tours.plan.hint")}
      onPress={sharePlan}
    />
  );
}
