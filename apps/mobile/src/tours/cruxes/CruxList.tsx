import {
  BORDERLINE_MARGIN_M,
  NEARBY_RADIUS_M,
  type Tour,
} from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useIsBulletinOutdated, useSlopeMatchFormat } from "../../bulletin";
import { Button, RowGroup, Text } from "../../components";
import { SlopeMatchColors } from "../../constants";
import { useLocale, type Locale } from "../../providers";
import { Swatch } from "../Swatch";
import { TerrainDownloadStatus } from "../TerrainDownloadStatus";
import { CruxRow } from "./CruxRow";
import type { TourCruxes } from "./useCruxes";
import { useCruxFormat } from "./useCruxFormat";
import { formatCruxLength, formatCruxSummary, hasMatch } from "./wording";

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_PER_TAP = 30;

type CruxSummaryProps = { tour: Tour; tourCruxes: TourCruxes };

function CruxSummary({ tour, tourCruxes }: CruxSummaryProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const formatMatches = useSlopeMatchFormat();
  const isOutdated = useIsBulletinOutdated();
  const { cruxes, noZoneMatches } = tourCruxes;
  return (
    <View accessible className="px-3.5 py-3">
      <Text variant="strong">{formatCruxSummary(tour, cruxes, locale)}</Text>
      {cruxes.length > 0 && (
        <Text variant="caption" tone="muted">
          {t("tours.crux.total", { length: formatCruxLength(cruxes, locale) })}
        </Text>
      )}
      {cruxes.length > 0 && isOutdated && (
        <Text variant="note" className="pt-1.5">
          {t("tours.crux.outdated")}
        </Text>
      )}
      {noZoneMatches.length > 0 && (
        <View className="flex-row gap-1.5 pt-1.5">
          {hasMatch(cruxes, "noZone") && (
            <Swatch color={SlopeMatchColors.noZone} />
          )}
          <Text variant="note" className="shrink">
            {t("tours.crux.noZone", { problems: formatMatches(noZoneMatches) })}
          </Text>
        </View>
      )}
    </View>
  );
}

function formatLimits(
  { analysis }: Tour,
  { cruxes }: TourCruxes,
  { t, format }: Locale,
): string {
  const unknownM = analysis?.hasAllGrids ? analysis.unknownNearbyM : 0;
  return [
    unknownM > 0 &&
      t("tours.crux.unknownNearby", { length: format.distance(unknownM) }),
    t("tours.crux.definition", { radius: format.distance(NEARBY_RADIUS_M) }),
    hasMatch(cruxes, "borderline") &&
      t("tours.crux.borderline", {
        margin: format.distance(BORDERLINE_MARGIN_M),
      }),
    t("tours.crux.noVerdict"),
  ]
    .filter(Boolean)
    .join(" ");
}

type CruxListProps = CruxSummaryProps & {
  /** A row above the summary. */
  header?: ReactNode;
  onOpenCrux: (cruxNumber: number) => void;
};

export function CruxList({
  tour,
  tourCruxes,
  header,
  onOpenCrux,
}: CruxListProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { cruxes, isBulletinApplied } = tourCruxes;
  const formatCrux = useCruxFormat(isBulletinApplied);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { analysis, slopeShares } = tour;
  // Without the institute's samples, the profile's card shows the download's status.
  const awaitsGrids =
    slopeShares &&
    analysis &&
    !analysis.hasAllGrids &&
    analysis.unknownNearbyM > 0;

  return (
    <RowGroup>
      {header}
      <CruxSummary tour={tour} tourCruxes={tourCruxes} />
      {awaitsGrids && (
        <View className="px-3.5 py-2.5">
          <TerrainDownloadStatus
            tourId={tour.id}
            title={t("tours.crux.besideNotYetKnown")}
          />
        </View>
      )}
      {cruxes.slice(0, rowCount).map((crux) => (
        <CruxRow
          key={crux.number}
          number={crux.number}
          texts={formatCrux(crux)}
          onPress={() => onOpenCrux(crux.number)}
        />
      ))}
      {cruxes.length > rowCount && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t("tours.crux.more", { count: cruxes.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_PER_TAP)}
        />
      )}
      <Text variant="caption" tone="muted" className="px-3.5 py-3">
        {formatLimits(tour, tourCruxes, locale)}
      </Text>
    </RowGroup>
  );
}
