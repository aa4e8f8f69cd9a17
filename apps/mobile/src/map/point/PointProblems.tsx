import {
  matchSlope,
  STEEP_FROM_DEG,
  summarizeForecast,
  type Forecast,
  type SlopeMatch,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CompassRose, useSlopeMatchFormat } from "../../bulletin";
import { SlopeMatchColors } from "../../constants";
import { useLocale } from "../../providers";
import { Swatch } from "../surface/LegendKey";
import { MapText } from "../surface/MapText";
import type { KnownTerrain } from "./useTerrainAt";

type MatchLinesProps = { matches: SlopeMatch[]; hasAspect: boolean };

/** The most important kind of match in full, and each other kind in one line. */
function MatchLines({ matches, hasAspect }: MatchLinesProps): ReactNode {
  const { t } = useLocale();
  const formatMatches = useSlopeMatchFormat();
  return [...new Set(matches.map(({ kind }) => kind))].map((kind, index) => {
    // An unknown aspect matches every zone, so the bulletin may or may not name this slope.
    const label = t(
      hasAspect || kind !== "named"
        ? `map.match.${kind}`
        : "map.point.possible",
    );
    const problems = formatMatches(
      matches.filter((match) => match.kind === kind),
    );
    return index === 0 ? (
      <View key={kind}>
        <Swatch color={SlopeMatchColors[kind]} text={label} />
        <MapText variant="strong">{problems}</MapText>
      </View>
    ) : (
      <MapText key={kind} variant="caption" tone="muted">
        {t("map.point.match", { label, problems })}
      </MapText>
    );
  });
}

type PointProblemsProps = { forecast: Forecast; terrain: KnownTerrain };

/** The problems that apply at a point, and its aspect on the rose. */
export function PointProblems({
  forecast,
  terrain,
}: PointProblemsProps): ReactNode {
  const { t } = useLocale();
  const { reading, cell } = terrain;
  const slope = {
    // A cell that is too coarse for an aspect can be 150 m off in elevation.
    elevationM: (cell?.aspect ? cell : reading).elevationM,
    slopeDeg: Math.max(reading.slopeDeg, cell?.slopeDeg ?? 0),
    aspect: cell?.aspect ?? null,
  };
  const matches = matchSlope(forecast, slope);
  const { aspects } =
    matches.find(({ kind }) => kind !== "noZone")?.problem ??
    summarizeForecast(forecast, "allDay");
  return (
    <View
      accessible
      className="flex-row items-center gap-[10px] px-[12px] pb-[10px]"
    >
      <View>
        <CompassRose aspects={aspects} markedAspect={slope.aspect} size={52} />
      </View>
      <View className="flex-1">
        {matches.length > 0 ? (
          <MatchLines matches={matches} hasAspect={slope.aspect !== null} />
        ) : (
          <MapText variant="note">
            {t(
              slope.slopeDeg < STEEP_FROM_DEG
                ? "map.point.gentle"
                : "map.point.unnamed",
            )}
          </MapText>
        )}
      </View>
    </View>
  );
}
