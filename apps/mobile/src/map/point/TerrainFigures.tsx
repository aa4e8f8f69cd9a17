import { slopeClassOf, type FailureCause } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton } from "../../components";
import { useIosAnnouncement } from "../../hooks";
import { useLocale, type Locale } from "../../providers";
import { MapText } from "../surface/MapText";
import type { TerrainAnswer } from "./useTerrainAt";

const OFFLINE_CAUSES: FailureCause[] = ["unreachable", "timeout"];

type CaptionProps = { children: string };

function Caption({ children }: CaptionProps): ReactNode {
  return (
    <MapText variant="caption" tone="muted">
      {children}
    </MapText>
  );
}

type FigureProps = { label: string; value: string };

function Figure({ label, value }: FigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <MapText variant="title">{value}</MapText>
      <Caption>{label}</Caption>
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

type TerrainFiguresProps = { answer: TerrainAnswer };

export function TerrainFigures({ answer }: TerrainFiguresProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  useIosAnnouncement(formatAnnouncement(answer, locale));
  if (answer.status === "loading") return <Skeleton heights={[46]} />;

  if (answer.status === "known") {
    const { elevationM, slopeDeg, cellSizeM } = answer.reading;
    return (
      <>
        <View className="flex-row flex-wrap gap-x-5">
          <Figure
            label={t("map.point.elevation")}
            value={format.quantity("elevationM", elevationM)}
          />
          <Figure
            label={t("map.point.slope")}
            value={t(`map.slopeClass.${slopeClassOf(slopeDeg)}`)}
          />
        </View>
        {cellSizeM !== undefined && (
          <Caption>
            {t("map.point.fromGrid", { size: format.distance(cellSizeM) })}
          </Caption>
        )}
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
