import {
  ASCENT_PER_HOUR_M,
  DISTANCE_PER_HOUR_M,
  isTooLongToSample,
  MAX_SAMPLED_TRACK_M,
  type RatedCrux,
  type SlopeShares,
  type Tour,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Text } from "../../components";
import { useLocale } from "../../providers";
import type { LoadedTour } from "../hooks";
import { STEEP_BANDS, UNKNOWN_SLOPE_COLOR } from "../slopeBands";
import { Swatch } from "../Swatch";
import { TerrainDownloadStatus, UnknownSlope } from "../TerrainDownloadStatus";
import { formatEstimatedTime } from "../wording";
import { ElevationProfile } from "./ElevationProfile";

type ShareProps = { color: string; share: number; label: string };

function Share({ color, share, label }: ShareProps): ReactNode {
  const { format } = useLocale();
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Swatch color={color} />
      <Text variant="caption" tone="muted" className="shrink">
        <Text variant="strong">{format.percent(share)}</Text>
        {` ${label}`}
      </Text>
    </View>
  );
}

type SharesProps = { shares: SlopeShares };

function Shares({ shares }: SharesProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
      {STEEP_BANDS.map(({ share, color, degrees }) => (
        <Share
          key={share}
          color={color}
          share={shares[share]}
          label={t("tours.slope.over", { degrees })}
        />
      ))}
      {shares.unknown > 0 && (
        <Share
          color={UNKNOWN_SLOPE_COLOR}
          share={shares.unknown}
          label={t("tours.slope.unknownShare")}
        />
      )}
    </View>
  );
}

type TourProps = { tour: Tour };

function SlopeLegend({ tour }: TourProps): ReactNode {
  const { t, format } = useLocale();
  const shares = tour.slopeShares;
  if (shares && shares.unknown < 1) return <Shares shares={shares} />;
  if (!shares && !isTooLongToSample(tour))
    return (
      <TerrainDownloadStatus
        tourId={tour.id}
        title={t("tours.slope.notYetKnown")}
      />
    );
  const length = format.quantity("distanceM", MAX_SAMPLED_TRACK_M, 0);
  return (
    <UnknownSlope
      title={t("tours.slope.unknown")}
      reason={t(shares ? "tours.slope.outsideModel" : "tours.slope.tooLong", {
        length,
      })}
    />
  );
}

function EstimatedTime({ tour }: TourProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const time = formatEstimatedTime(tour, locale);
  const rule = t("tours.time.rule", {
    ascent: format.quantity("elevationM", ASCENT_PER_HOUR_M),
    distance: format.distance(DISTANCE_PER_HOUR_M).replace(/[.,]0\b/, ""),
  });
  return (
    time && (
      <View accessible className="border-t border-line px-3 py-2.5">
        <Text variant="strong">{time}</Text>
        <Text variant="caption" tone="muted">
          {rule}
        </Text>
      </View>
    )
  );
}

type SlopeCardProps = { loaded: LoadedTour; cruxes: RatedCrux[] };

/** The elevation profile, the legend of its colours and the map's, and the estimated time. */
export function SlopeCard({ loaded, cruxes }: SlopeCardProps): ReactNode {
  const { t } = useLocale();
  const { tour } = loaded;
  return (
    <Card>
      <View className="gap-2 p-3">
        {tour.heights?.isPartial && (
          <Text variant="note">{t("tours.stats.partial")}</Text>
        )}
        <ElevationProfile loaded={loaded} cruxes={cruxes} />
        <SlopeLegend tour={tour} />
      </View>
      <EstimatedTime tour={tour} />
    </Card>
  );
}
