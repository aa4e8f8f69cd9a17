import {
  findNextCrux,
  getProfilePoint,
  isFullyExamined,
  isOnWayBack,
  MAX_TRACK_OFFSET_M,
  measureRemainingAscentM,
  turnAround,
  type RatedCrux,
  type SampledTrack,
  type TrackProgress,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { Icon, IconButton, type IconName } from "../../components";
import { useNow, usePosition } from "../../hooks";
import { fixAgeText, isOld } from "../../map";
import { useLocale, type Locale } from "../../providers";
import { CruxNumber } from "../cruxes/CruxNumber";
import type { TourCruxes } from "../cruxes/useCruxes";
import { useCruxFormat } from "../cruxes/useCruxFormat";
import {
  appendUnit,
  formatCruxAngle,
  formatCruxSlope,
} from "../cruxes/wording";
import type { LoadedTour } from "../hooks";
import { useToursStore } from "../store";
import { useTrackLocation } from "../useTrackLocation";
import { PanelRow } from "./PanelRow";

/** A fix is no more exact than this. */
function roundToTen(lengthM: number): number {
  return Math.round(lengthM / 10) * 10;
}

/** "Way back · You are at 2150 m · 420 m to climb" */
function formatProgress(
  { profile }: SampledTrack,
  progress: TrackProgress,
  locale: Locale,
): string {
  const { t, format } = locale;
  const formatM = (valueM: number): string =>
    appendUnit(
      format.figure(roundToTen(format.convert("elevationM", valueM))),
      locale,
    );
  const point = getProfilePoint(profile, progress.atM);
  const ascentM =
    point && measureRemainingAscentM(profile, point, progress.isReversed);
  return [
    progress.isDirectionKnown && isOnWayBack(progress) && t("tours.way.back"),
    point && t("tours.way.elevation", { elevation: formatM(point.eleM) }),
    ascentM !== null && t("tours.way.climb", { ascent: formatM(ascentM) }),
  ]
    .filter(Boolean)
    .join(" · ");
}

type CruxAhead = { crux: RatedCrux; distanceM: number };

function isInsideCrux(next: CruxAhead | null): boolean {
  return next !== null && roundToTen(next.distanceM) === 0;
}

/** "In 280 m: up to 37°, north" */
function formatNextCrux(next: CruxAhead | null, locale: Locale): string {
  const { t, format } = locale;
  if (!next) return t("tours.way.noCrux");
  return t(isInsideCrux(next) ? "tours.way.here" : "tours.way.ahead", {
    distance: format.distance(roundToTen(next.distanceM)),
    slope: formatCruxSlope(next.crux, locale),
  });
}

/** "Way back: up to 37° in 280 m" */
function formatConditionalCrux(
  next: CruxAhead | null,
  progress: TrackProgress,
  locale: Locale,
): string {
  const { t, format } = locale;
  const crux = next
    ? t("tours.way.if.ahead", {
        distance: format.distance(roundToTen(next.distanceM)),
        angle: formatCruxAngle(next.crux, locale),
      })
    : t("tours.way.if.noCrux");
  return t(isOnWayBack(progress) ? "tours.way.if.back" : "tours.way.if.out", {
    crux,
  });
}

type OnTheWayProps = {
  loaded: LoadedTour;
  tourCruxes: TourCruxes;
  onOpenTour: () => void;
};

type NextCruxProps = OnTheWayProps & { progress: TrackProgress };

function NextCrux({
  loaded: { tour, sampledTrack },
  tourCruxes,
  progress,
  onOpenTour,
}: NextCruxProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const tracker = useToursStore().progress;
  const formatCrux = useCruxFormat(tourCruxes.isBulletinApplied);
  const next = findNextCrux(tourCruxes.cruxes, progress);
  const opposite = turnAround(progress);
  const oppositeNext = findNextCrux(tourCruxes.cruxes, opposite);

  // Inside a crux, the answer is the same in both directions.
  const isConditional = !progress.isDirectionKnown && !isInsideCrux(next);
  const title = isConditional
    ? formatConditionalCrux(next, progress, locale)
    : formatNextCrux(next, locale);
  const secondTitle =
    isConditional && oppositeNext
      ? formatConditionalCrux(oppositeNext, opposite, locale)
      : undefined;
  const note = [
    next && formatCrux(next.crux).shortMatchText,
    !isFullyExamined(tour) && t("tours.way.partlyExamined"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <PanelRow
      leading={
        next ? (
          <CruxNumber number={next.crux.number} />
        ) : (
          <Icon name="trail-sign-outline" />
        )
      }
      title={title}
      note={note}
      secondTitle={secondTitle}
      details={formatProgress(sampledTrack, progress, locale)}
      onPress={onOpenTour}
      trailing={
        <IconButton
          icon="swap-vertical"
          label={t(
            isOnWayBack(progress) ? "tours.way.turnOut" : "tours.way.turnBack",
          )}
          onPress={tracker.turnAround}
        />
      }
    />
  );
}

/** Where the user is along the active tour, and what comes next. It gives no directions. */
export function OnTheWay(props: OnTheWayProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const nowMs = useNow();
  const fix = usePosition((state) => state.fix);
  const location = useTrackLocation(props.loaded);

  const renderStatus = (
    icon: IconName,
    title: string,
    details: string,
  ): ReactNode => (
    <PanelRow
      leading={<Icon name={icon} />}
      title={title}
      details={details}
      onPress={props.onOpenTour}
    />
  );

  if (!fix) return null;
  if (isOld(fix, nowMs)) {
    const when = fixAgeText(fix, nowMs, locale);
    return renderStatus(
      "time-outline",
      t("tours.way.old", { when }),
      t("tours.way.elsewhere"),
    );
  }
  if (fix.accuracyM !== null && fix.accuracyM > MAX_TRACK_OFFSET_M) {
    const distance = format.distance(roundToTen(fix.accuracyM));
    return renderStatus(
      "locate-outline",
      t("tours.way.inexact", { distance }),
      t("tours.way.elsewhere"),
    );
  }
  if (!location) return null;
  if (!location.progress) {
    const distance = format.distance(roundToTen(location.offsetM));
    return renderStatus(
      "alert-circle-outline",
      t("tours.way.off", { distance }),
      t("tours.way.offHint"),
    );
  }
  return <NextCrux {...props} progress={location.progress} />;
}
