import { slopeClassOf, type FailureCause } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton } from "../../components";
import { useIosAnnouncement } from "../../hooks";
import { useIsCramped, useLocale, type Locale } from "../../providers";
import { MapText } from "../surface/MapText";
import type { KnownTerrain, TerrainAnswer } from "./useTerrainAt";

const OFFLINE_CAUSES: FailureCause[] = ["unreachable", "timeout"];

type CaptionProps = { children: string };

function Caption({ children }: CaptionProps): ReactNode {
  return (
    <MapText variant="caption" tone="muted">
      {children}
    </MapText>
  );
}

type FigureProps = {
  label: string;
  value: string;
  spokenValue?: string;
  isLabelHidden?: boolean;
};

function Figure({
  label,
  value,
  spokenValue = value,
  isLabelHidden,
}: FigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${spokenValue}`}>
      <MapText variant="title">{value}</MapText>
      {!isLabelHidden && <Caption>{label}</Caption>}
    </View>
  );
}

function formatAnnouncement(
  answer: TerrainAnswer,
  { t, format }: Locale,
): string | null {
  if (answer.status === "loading") return null;
  if (answer.status !== "known") return t("map.point.unavailable");
  const { elevationM, slopeDeg } = answer.reading;
  return `${format.quantity("elevationM", elevationM)}, ${t(`map.slopeClass.${slopeClassOf(slopeDeg)}`)}`;
}

/** Says where the figures come from, or why a point is painted as steeper than its figure. */
function formatCellNote(
  { reading, cell }: KnownTerrain,
  { t, format }: Locale,
): string | null {
  if (!cell) return null;
  const size = format.distance(cell.sizeM);
  if (reading === cell) return t("map.point.fromGrid", { size });
  const isSteeperClass =
    cell.slopeDeg > reading.slopeDeg &&
    slopeClassOf(cell.slopeDeg) !== slopeClassOf(reading.slopeDeg);
  return isSteeperClass
    ? t("map.point.steeperNearby", { angle: cell.slopeDeg, size })
    : null;
}

type TerrainFiguresProps = { answer: TerrainAnswer };

export function TerrainFigures({ answer }: TerrainFiguresProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const isCramped = useIsCramped();
  useIosAnnouncement(formatAnnouncement(answer, locale));
  if (answer.status === "loading") return <Skeleton heights={[46]} />;

  if (answer.status === "known") {
    const { reading, cell } = answer;
    const { elevationM, slopeDeg } = reading;
    const cellNote = formatCellNote(answer, locale);
    return (
      <>
        <View className="flex-row flex-wrap gap-x-[14px]">
          <Figure
            label={t("map.point.elevation")}
            value={format.quantity("elevationM", elevationM)}
          />
          <Figure
            label={t("map.point.slope")}
            value={t(`map.slopeClass.${slopeClassOf(slopeDeg)}`)}
          />
          {cell?.aspect && (
            <Figure
              label={t("map.point.aspect")}
              // Without its label, the German "O" for east would read as a zero.
              value={t(
                `bulletin.compass.${isCramped ? "words" : "letters"}.${cell.aspect}`,
              )}
              isLabelHidden={isCramped}
              spokenValue={t(`bulletin.compass.words.${cell.aspect}`)}
            />
          )}
        </View>
        {cellNote && <Caption>{cellNote}</Caption>}
      </>
    );
  }

  const failureText = (cause: FailureCause): string =>
    t(
      OFFLINE_CAUSES.includes(cause)
        ? "map.point.offline"
        : `common.failure.${cause}`,
    );
  return (
    <>
      <MapText variant="strong">{t("map.point.unavailable")}</MapText>
      <Caption>
        {answer.status === "outside"
          ? t("map.point.outside")
          : failureText(answer.cause)}
      </Caption>
    </>
  );
}
